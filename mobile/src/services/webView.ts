export type WebViewProps = object;
