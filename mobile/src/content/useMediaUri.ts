import { getServices } from "@/services/services";

/** Returns the URI of the editor's image at `mediaPath`. */
export function useMediaUri(mediaPath: string | undefined): string | undefined {
  return mediaPath === undefined ? undefined : `${getServices().apiBaseUrl}${mediaPath}`;
}
