import { canOpenURL, openURL } from "expo-linking";
import { type Href, router } from "expo-router";

import { runUserAction } from "./toast";

const EXTERNAL_LINK_PATTERN = /^(https:\/\/|tel:|mailto:)/i;
const IN_APP_LINK_PATTERN = /^\/([a-z]|$)/;

/** Returns true for https, tel, mailto and in-app links. Editors' text can hold no other kind. */
export function isAllowedLink(url: string): boolean {
  return EXTERNAL_LINK_PATTERN.test(url) || IN_APP_LINK_PATTERN.test(url);
}

async function openExternalLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its call prompt.
    const isCancelledCall = url.startsWith("tel:") && (await canOpenURL(url));
    if (!isCancelledCall) throw error;
  }
}

/** Opens `url` if `isAllowedLink` accepts it, and otherwise does nothing. */
export function openLink(url: string): void {
  if (IN_APP_LINK_PATTERN.test(url)) router.push(url as Href);
  else if (EXTERNAL_LINK_PATTERN.test(url)) runUserAction("open a link", openExternalLink(url));
}
