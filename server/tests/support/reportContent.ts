import type { Area } from "@glannau/core/content/area";
import { buildContent } from "@glannau/core/content/collections";
import { type Content, contentSchemas, type ContentType } from "@glannau/core/content/content";

import { CONTENT_DIRECTORY } from "../../src/content/directory/layout";
import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import { publishContent } from "../../src/content/publishContent";
import type { Database } from "../../src/database/database";

type ContentSource = Partial<Record<ContentType, object[]>>;

export function createRectangle(
  west: number,
  south: number,
  east: number,
  north: number,
): Area["polygon"] {
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

const BIRD = {
  group: "seabirds",
  isInvasive: false,
  isBig5: false,
  isSensitive: true,
  publicResolutionM: 10_000,
};
const MAMMAL = { ...BIRD, group: "mammals" };

const REPORT_CONTENT: ContentSource = {
  species: [
    {
      ...MAMMAL,
      id: "grey-seal",
      nameEn: "Grey seal",
      nameCy: "Morlo llwyd",
      scientificName: "Halichoerus grypus",
      taxonKey: "NBNSYS0000005137",
    },
    { ...MAMMAL, id: "otter", scientificName: "Lutra lutra", publicResolutionM: 1000 },
    { ...BIRD, id: "chough", nameCy: "Brân goesgoch", scientificName: "Pyrrhocorax pyrrhocorax" },
    {
      ...BIRD,
      id: "puffin",
      nameEn: "Puffin",
      scientificName: "Fratercula arctica",
      taxonKey: "NBNSYS0000000013",
      isSensitive: false,
      publicResolutionM: 1000,
    },
  ],
  sites: [
    {
      id: "black-point-rath",
      kind: "archaeology",
      category: "promontoryFort",
      lat: 51.795,
      lon: -5.105,
      county: "Pembrokeshire",
      nprn: 305331,
    },
  ],
  areas: [
    {
      id: "pembrokeshire",
      recordsCentreId: "wwbic",
      polygon: createRectangle(-5.5, 51.5, -4.5, 52.1),
    },
    { id: "gwynedd", recordsCentreId: "cofnod", polygon: createRectangle(-4.8, 52.5, -3.8, 53.2) },
  ],
  recordsCentres: [{ id: "wwbic" }, { id: "cofnod" }, { id: "rcahmw" }],
  localities: [
    {
      id: "skomer",
      nameEn: "Skomer",
      nameCy: "Ynys Sgomer",
      kind: "island",
      lat: 51.737,
      lon: -5.296,
    },
    { id: "aberdaron", nameEn: "Aberdaron", kind: "settlement", lat: 52.804, lon: -4.711 },
  ],
};

/** Publishes the few species, sites, Areas and localities that report tests refer to. */
export async function publishReportContent(
  database: Database,
  overrides: ContentSource = {},
): Promise<void> {
  const source = { ...REPORT_CONTENT, ...overrides };
  await publishContent(
    database,
    buildContent((type) => (source[type] ?? []).map((item) => contentSchemas[type].parse(item))),
  );
}

/** Publishes the repository's `content/` directory, and returns it. */
export async function publishRepositoryContent(database: Database): Promise<Content> {
  const content = await loadContentDirectory(CONTENT_DIRECTORY);
  await publishContent(database, content);
  return content;
}
