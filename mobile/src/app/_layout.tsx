export { RootLayout as default } from "@/startup/components/RootLayout";
export { ErrorScreen as ErrorBoundary } from "@/ui/ErrorScreen";

/** Puts the tabs under a screen that a link opened, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };
