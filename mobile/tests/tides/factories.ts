export function createTide(time, type = "high", heightM = 5) {
  return { timeMs: Date.parse(time), type, heightM };
}

export function createTideEvent(time, overrides = {}) {
  return { id: time, portId: "fishguard", time, type: "high", heightM: 5, ...overrides };
}
