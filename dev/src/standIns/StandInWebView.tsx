import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";

import type { WebViewProps } from "@/services/webView";

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "/") };</script>';

export function StandInWebView({ ref, html, onMessage }: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, "/"),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      aria-hidden
      tabIndex={-1}
      srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
