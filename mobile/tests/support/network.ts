export function createTestNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
