import { type ReactElement, useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";

import type { WebViewProps } from "@/services/webView";

/** Gives the page an origin, so that it may read its own blob URLs. It is never requested. */
const BASE_URL = "https://viewer.invalid/";
/** The library opens an origin outside this list in the browser, so all go to the request filter. */
const ALL_ORIGINS = ["*"];

export function NativeWebView({
  ref,
  html,
  onMessage,
  onProcessTerminate,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminate}
      onRenderProcessGone={onProcessTerminate}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    />
  );
}
