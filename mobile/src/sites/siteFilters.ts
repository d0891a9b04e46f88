import { type Site, SITE_CATEGORIES, type SiteCategory } from "@glannau/core/content/site";

const COLLECTION_KINDS = {
  archaeology: ["archaeology"],
  geology: ["geology", "industry"],
} satisfies Record<string, Site["kind"][]>;

/** The sites that one screen lists. */
export type SiteCollection = keyof typeof COLLECTION_KINDS;

export type SiteFilter = Site["kind"] | SiteCategory;

export function getCollectionSites(sites: readonly Site[], collection: SiteCollection): Site[] {
  return sites.filter((site) => COLLECTION_KINDS[collection].some((kind) => kind === site.kind));
}

/** Returns the categories that occur in `sites`, in the order of `SITE_CATEGORIES`. */
export function getSiteCategories(sites: readonly Site[]): SiteCategory[] {
  return SITE_CATEGORIES.filter((category) => sites.some((site) => site.category === category));
}

/** Returns the sites of the kind or category `filter`, or all of them if it is undefined. */
export function filterSites(sites: readonly Site[], filter: SiteFilter | undefined): Site[] {
  return sites.filter(({ kind, category }) => !filter || filter === kind || filter === category);
}
