import type { Ref } from "react";

export interface WebViewHandle {
  /** Dispatches a `message` event in the page: on `window` on iOS, and on `document` on Android. */
  postMessage(message: string): void;
}

/** A self-contained page that fills its parent. Screen readers skip its content. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the OS ends the page's process. The view stays blank until it is remounted. */
  onProcessTerminate: () => void;
}
