import { getServices } from "@/services/services";

import { getMediaFileName, useMissingMediaPaths } from "./mediaFiles";

/**
 * Returns the URI of the editor's image at `mediaPath`: the downloaded file, or else the server's.
 */
export function useMediaUri(mediaPath: string | undefined): string | undefined {
  const missingPaths = useMissingMediaPaths(mediaPath === undefined ? [] : [mediaPath]);
  if (mediaPath === undefined) return undefined;

  const { apiBaseUrl, files } = getServices();
  return missingPaths.length === 0
    ? files.getUri(getMediaFileName(mediaPath))
    : apiBaseUrl + mediaPath;
}
