import { filterSites, getCollectionSites, getSiteCategories } from "@/sites/siteFilters";

const HUT = { kind: "industry", category: "other" };
const KILN = { kind: "industry", category: "limeKiln" };
const FOLD = { kind: "geology", category: "fold" };
const WRECK = { kind: "archaeology", category: "shipwreck" };
const SITES = [HUT, KILN, FOLD, WRECK];

it.each([
  ["archaeology", [WRECK]],
  ["geology", [HUT, KILN, FOLD]],
])("selects the %s collection", (collection, expectedSites) => {
  expect(getCollectionSites(SITES, collection)).toEqual(expectedSites);
});

it("lists each category that occurs once, with other last", () => {
  expect(getSiteCategories([HUT, KILN, KILN])).toEqual(["limeKiln", "other"]);
});

it.each([
  ["limeKiln", [KILN]],
  ["industry", [HUT, KILN]],
  [undefined, SITES],
])("applies the filter %s", (filter, expectedSites) => {
  expect(filterSites(SITES, filter)).toEqual(expectedSites);
});
