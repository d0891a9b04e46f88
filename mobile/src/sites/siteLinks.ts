import type { Language } from "@glannau/core/content/localizedText";
import { router } from "expo-router";

const COFLEIN_SITE_PATHS = { en: "en/site", cy: "cy/safle" };

export function getCofleinUrl(nprn: number, language: Language): string {
  return `https://coflein.gov.uk/${COFLEIN_SITE_PATHS[language]}/${nprn}/`;
}

export function openSite(siteId: string): void {
  router.push({ pathname: "/sites/[id]", params: { id: siteId } });
}

/** Opens an archaeology report on `siteId`, or on a new find if it is undefined. */
export function openSiteReport(siteId?: string): void {
  const subjectParams = siteId === undefined ? { unidentified: "true" } : { siteId };
  router.navigate({ pathname: "/report/new", params: { type: "archaeology", ...subjectParams } });
}
