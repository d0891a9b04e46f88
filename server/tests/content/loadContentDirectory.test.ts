import { copyFile, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { describe, expect, it } from "vitest";

import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import {
  createContent,
  createContentDirectory,
  createTideEvent,
  createZone,
  editItemFile,
} from "../support/contentFixtures";

const ZONE_FILE = "zones/north-haven.geojson";
const SPECIES_FILE = "species/puffin.json";

async function loadWithRing(ring) {
  const zones = [createZone({ polygon: { type: "Polygon", coordinates: [ring] } })];
  return loadContentDirectory(await createContentDirectory(createContent({ zones })));
}

it("reads JSON, GeoJSON, Markdown and tide files", async () => {
  expect(await loadContentDirectory(await createContentDirectory())).toEqual(createContent());
});

it("reads files with a byte-order mark and CRLF line endings", async () => {
  const directory = await createContentDirectory();
  for (const filePath of [SPECIES_FILE, "codes/boating.cy.md"]) {
    const text = await readFile(join(directory, filePath), "utf8");
    await writeFile(join(directory, filePath), `\uFEFF${text.replaceAll("\n", "\r\n")}`);
  }

  expect(await loadContentDirectory(directory)).toEqual(createContent());
});

it("warns of a missing translation, and still loads", async () => {
  const directory = await createContentDirectory();
  await editItemFile(directory, SPECIES_FILE, { fieldMarks: [{ textEn: "Orange feet" }] });
  await rm(join(directory, "codes/boating.en.md"));
  const warnings = [];

  await loadContentDirectory(directory, (message) => warnings.push(message));

  expect(warnings).toEqual([
    "species/puffin.json, item puffin, field fieldMarks[0].textCy: Missing translation",
    "codes/boating.json, item boating, field bodyEn: Missing translation",
  ]);
});

describe("an invalid field", () => {
  it.each([
    [
      "a value outside its schema",
      SPECIES_FILE,
      { group: "birds" },
      "item puffin, field group: Invalid option",
    ],
    [
      "an unknown field",
      SPECIES_FILE,
      { traits: { colour: [] } },
      "item puffin, field traits.colour: Unknown field",
    ],
    [
      "no name in either language",
      SPECIES_FILE,
      { nameEn: "", nameCy: " " },
      "item puffin, field nameEn: Expected nameEn, nameCy or both",
    ],
    [
      "a photo without a credit",
      SPECIES_FILE,
      { photos: [`/media/${"a".repeat(64)}`] },
      "item puffin, field imageCredits: Expected a credit",
    ],
    [
      "an id that is not the file name",
      SPECIES_FILE,
      { id: "pal" },
      "item pal, field id: The id differs from the file name",
    ],
    [
      "a dangling id",
      ZONE_FILE,
      { speciesIds: ["puffin", "dodo"] },
      'item north-haven, field speciesIds: No item in species has the id "dodo"',
    ],
    [
      "an impossible date",
      ZONE_FILE,
      { activeFrom: "02-30", activeTo: "07-31" },
      "item north-haven, field activeFrom: Expected a real month and day",
    ],
    [
      "swapped coordinates",
      "tide-ports/fishguard.json",
      { lat: -4.98, lon: 52.01 },
      "item fishguard, field lat: Latitude and longitude are swapped",
    ],
    [
      "a longitude without its sign",
      "tide-ports/fishguard.json",
      { lon: 4.98 },
      "item fishguard, field lat: Latitude 52.01, longitude 4.98 is not in or near Wales",
    ],
  ])("names the file, item and field of %s", async (_name, filePath, fields, expectedMessage) => {
    const directory = await createContentDirectory();
    await editItemFile(directory, filePath, fields);

    await expect(loadContentDirectory(directory)).rejects.toThrow(
      `${filePath}, ${expectedMessage}`,
    );
  });

  it("names a tide event with an impossible date", async () => {
    const directory = await createContentDirectory();
    const event = createTideEvent("2027-02-28T05:45Z", { time: "2027-02-30T05:45:00Z" });
    await writeFile(join(directory, "tide-events.json"), JSON.stringify([event]));

    await expect(loadContentDirectory(directory)).rejects.toThrow(
      "tide-events.json, item fishguard-202702280545, field time: Invalid ISO datetime",
    );
  });
});

describe("a polygon", () => {
  const [southWest, southEast, northEast, northWest] = [
    [-5.3, 51.7],
    [-5.2, 51.7],
    [-5.2, 51.8],
    [-5.3, 51.8],
  ];

  it("is refused with the position where it intersects itself", async () => {
    await expect(
      loadWithRing([southWest, northEast, southEast, northWest, southWest]),
    ).rejects.toThrow(
      "item north-haven, field polygon: The polygon intersects itself at latitude 51.75000, longitude -5.25000",
    );
  });

  it("is refused if it is not closed", async () => {
    await expect(loadWithRing([southWest, southEast, northEast, northWest])).rejects.toThrow(
      "field polygon: The polygon is not closed",
    );
  });

  it("is refused if latitude comes first", async () => {
    const ring = [southWest, southEast, northEast, southWest].map(([lon, lat]) => [lat, lon]);

    await expect(loadWithRing(ring)).rejects.toThrow(
      "field polygon: Latitude and longitude are swapped",
    );
  });

  it("may have many vertices along one straight diagonal", async () => {
    const diagonal = Array.from({ length: 500 }, (_, index) => [
      -5.3 + index / 5000,
      51.7 + index / 5000,
    ]);

    const { zones } = await loadWithRing([...diagonal, northEast, northWest, southWest]);

    expect(zones).toHaveLength(1);
  });

  it("may repeat a vertex", async () => {
    const { zones } = await loadWithRing([southWest, southEast, southEast, northEast, southWest]);

    expect(zones).toHaveLength(1);
  });
});

describe("an invalid file", () => {
  it("is named with the line of its syntax error, and causes no dangling id", async () => {
    const directory = await createContentDirectory(
      createContent({ zones: [createZone({ speciesIds: ["puffin"] })] }),
    );
    await writeFile(join(directory, SPECIES_FILE), '{\n  "id": "puffin"\n  "nameEn": "Puffin"\n}');

    await expect(loadContentDirectory(directory)).rejects.toThrow(
      /valid:\n {2}species\/puffin.json: Invalid JSON: .* on line 3$/,
    );
  });

  it("is named if it repeats another file's id", async () => {
    const directory = await createContentDirectory();
    await copyFile(join(directory, SPECIES_FILE), join(directory, "species/razorbill.json"));

    await expect(loadContentDirectory(directory)).rejects.toThrow(
      "species/razorbill.json, item puffin, field id: Duplicate id, also in species/puffin.json",
    );
  });

  it("is named if it has the wrong extension", async () => {
    const directory = await createContentDirectory();
    await rename(join(directory, ZONE_FILE), join(directory, "zones/north-haven.json"));

    await expect(loadContentDirectory(directory)).rejects.toThrow(
      "zones/north-haven.json: Expected this file to be named zones/north-haven.geojson",
    );
  });

  it("is named if it is not UTF-8", async () => {
    const directory = await createContentDirectory();
    await writeFile(join(directory, "codes/boating.cy.md"), "Pâl", "latin1");

    await expect(loadContentDirectory(directory)).rejects.toThrow(/codes\/boating.cy.md: .*utf-8/);
  });
});
