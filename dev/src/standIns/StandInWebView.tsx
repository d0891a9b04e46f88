export function StandInWebView(): null {
  return null;
}
