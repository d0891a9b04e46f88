import { sortSites } from "@/search/sortSites";

const SITES = [
  { id: "quarry", nameEn: "Slate quarry", nameCy: "Chwarel lechi", lat: 51.8, lon: -5 },
  { id: "mill", nameEn: "Carew mill", nameCy: "Melin Caeriw", lat: 51.9, lon: -5 },
  { id: "hut", nameEn: "Seaweed hut", nameCy: "Cwt gwymon", lat: 51.7, lon: -5 },
];

it("sorts nearest first, with each distance", () => {
  const items = sortSites(SITES, { lat: 52, lon: -5 }, "en");

  expect(items.map(({ site, distanceM }) => [site.id, Math.round(distanceM / 1000)])).toEqual([
    ["mill", 11],
    ["quarry", 22],
    ["hut", 33],
  ]);
});

it.each([
  ["en", ["mill", "hut", "quarry"]],
  ["cy", ["hut", "quarry", "mill"]],
])("sorts by the %s alphabet without a position", (language, expectedIds) => {
  expect(sortSites(SITES, undefined, language).map(({ site }) => site.id)).toEqual(expectedIds);
});
