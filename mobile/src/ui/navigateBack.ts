import { router } from "expo-router";

/** Goes to the previous screen or, after a cold start from a link, to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
