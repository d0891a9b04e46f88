import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildContent } from "@glannau/core/content/collections";
import { contentSchemas } from "@glannau/core/content/content";
import { createTideEventId } from "@glannau/core/content/tide";
import sharp from "sharp";
import { onTestFinished } from "vitest";

import { diffContent } from "../../src/content/diffContent";
import { writeChanges } from "../../src/content/directory/writeChanges";
import { createRectangle } from "./reportContent";

export function createZone(overrides = {}) {
  return {
    id: "north-haven",
    type: "seal",
    nameEn: "North Haven",
    nameCy: "North Haven",
    ruleEn: "Do not land.",
    ruleCy: "Peidiwch â glanio.",
    status: "voluntary",
    polygon: createRectangle(-5.29, 51.73, -5.27, 51.74),
    ...overrides,
  };
}

export function createSpecies(overrides = {}) {
  return {
    id: "puffin",
    nameEn: "Puffin",
    nameCy: "Pâl",
    scientificName: "Fratercula arctica",
    group: "seabirds",
    isInvasive: false,
    isBig5: false,
    isSensitive: false,
    publicResolutionM: 1000,
    ...overrides,
  };
}

export function createTideEvent(time, overrides = {}) {
  const event = {
    portId: "fishguard",
    time: new Date(time).toISOString(),
    type: "high",
    heightM: 4.2,
    ...overrides,
  };
  return { id: createTideEventId(event.portId, new Date(time)), ...event };
}

/**
 * Returns a small, valid guide with one item in each file format. `overrides` replaces whole types.
 */
export function createContent(overrides = {}) {
  const source = {
    species: [createSpecies()],
    zones: [createZone()],
    codes: [
      {
        id: "boating",
        titleEn: "Boating",
        titleCy: "Cychod",
        bodyEn: "## Slow down\n",
        bodyCy: "## Arafwch\n",
      },
    ],
    tidePorts: [
      {
        id: "fishguard",
        name: "Fishguard",
        nameCy: "Abergwaun",
        county: "Pembrokeshire",
        lat: 52.01,
        lon: -4.98,
      },
    ],
    tideEvents: [createTideEvent("2027-07-01T05:45Z")],
    ...overrides,
  };
  return buildContent((type) =>
    (source[type] ?? []).map((item) => contentSchemas[type].parse(item)),
  );
}

/** Returns an empty directory that is deleted after the current test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "glannau-content-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function createTemporaryFile(data) {
  const filePath = join(await createTemporaryDirectory(), "input");
  await writeFile(filePath, data);
  return filePath;
}

export async function createContentDirectory(content = createContent()) {
  const directory = await createTemporaryDirectory();
  const emptyContent = buildContent(() => []);
  await writeChanges(directory, emptyContent, diffContent(emptyContent, content));
  return directory;
}

/** Sets `fields` in an item's JSON file, or in the properties of its GeoJSON file. */
export async function editItemFile(directory, filePath, fields) {
  const json = JSON.parse(await readFile(join(directory, filePath), "utf8"));
  Object.assign(json.properties ?? json, fields);
  await writeFile(join(directory, filePath), JSON.stringify(json));
}

export function createImage(width, height, background = "teal") {
  return sharp({ create: { width, height, channels: 3, background } });
}
