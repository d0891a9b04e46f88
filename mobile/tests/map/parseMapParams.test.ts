import { parseMapParams } from "@/map/parseMapParams";

it("parses a position", () => {
  expect(parseMapParams({ lat: "51.73", lon: "-5.25" })).toEqual({
    point: { lat: 51.73, lon: -5.25 },
  });
});

it.each([
  { lat: "51.73" },
  { lat: "", lon: " " },
  { lat: "north", lon: "-5.25" },
  { lat: "91", lon: "-5.25" },
  { lat: ["51", "52"], lon: "-5.25" },
])("ignores the invalid position %j and keeps the zone id", (query) => {
  expect(parseMapParams({ ...query, zoneId: "skokholm" })).toEqual({ zoneId: "skokholm" });
});
