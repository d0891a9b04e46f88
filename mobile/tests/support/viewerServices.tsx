export function createTestViewerServices() {
  return { motion: {}, WebView: () => null };
}
