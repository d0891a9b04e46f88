export function createTestAlertServices() {
  return { location: {}, notifications: {}, pushChannel: {} };
}
