import type { Site } from "@glannau/core/content/site";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";

/** Returns the site's county in the app's language, or as the editor wrote it if no Area matches. */
export function useCountyName({ county }: Site): string {
  const getText = useContentText();
  const area = useContent().areas.find(({ nameEn }) => nameEn === county);
  return area ? getText(area, "name") : county;
}
