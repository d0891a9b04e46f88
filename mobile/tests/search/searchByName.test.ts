import { getContent } from "@/content/contentStore";
import { searchByName } from "@/search/searchByName";

const { species } = getContent();

function searchIds(query) {
  return searchByName(species, query).map(({ id }) => id);
}

it.each([
  ["bran goesgoch", "chough"],
  ["bran goes goch", "chough"],
  ["PÂL", "puffin"],
  ["pal", "puffin"],
  ["black backed gull", "great-black-backed-gull"],
  ["risso’s", "rissos-dolphin"],
  ["risso's", "rissos-dolphin"],
  ["rissos", "rissos-dolphin"],
  ["guilemot", "guillemot"],
  ["pufifn", "puffin"],
  ["beadlet anenome", "beadlet-anemone"],
  ["oyster catcher", "oystercatcher"],
  ["seaholly", "sea-holly"],
  ["mor wennol", "sandwich-tern"],
  ["palod", "puffin"],
  ["morloi", "grey-seal"],
  ["red blob", "beadlet-anemone"],
  ["blob", "beadlet-anemone"],
  ["small green crab", "shore-crab"],
  ["cranc bach gwyrdd", "shore-crab"],
  ["heligog", "guillemot"],
  ["  Fratercula arc", "puffin"],
])("puts the best match for %p first: %s", (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it.each(["nameEn", "nameCy", "scientificName"])(
  "puts every species first for its own %s",
  (field) => {
    const firstIds = species.map((item) => searchIds(item[field])[0]);

    expect(firstIds).toEqual(species.map(({ id }) => id));
  },
);

it("leaves out near misses when the query matches as typed", () => {
  expect(searchIds("seal")).toEqual(["grey-seal"]);
});

it.each(["", "?!", "🦀", "zebra", "walrus", "morfil"])("finds nothing for %p", (query) => {
  expect(searchIds(query)).toEqual([]);
});

it("finds an alias that an editor adds after the first search", () => {
  searchIds("puffin");
  const updatedSpecies = species.map((item) =>
    item.id === "puffin" ? { ...item, aliases: ["tammie norrie"] } : item,
  );

  expect(searchByName(updatedSpecies, "tammie")).toMatchObject([{ id: "puffin" }]);
});
