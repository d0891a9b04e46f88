import { readFile } from "node:fs/promises";

import sharp from "sharp";

const SPRITE_DIRECTORY = "scripts/panoramas/sprites";
const SPECIES_DIRECTORY = "content/illustrations/species";

interface SpriteSource {
  filePath: string;
  /** Small animals and distant buildings are larger than life, so that they can be recognised. */
  widthM: number;
  /** Recolours the drawing, or hides parts of it. */
  stylesheet?: string;
}

/** The field guide's picture of a species, without its background. */
function createSpeciesSource(speciesId: string, widthM: number): SpriteSource {
  return {
    filePath: `${SPECIES_DIRECTORY}/${speciesId}.svg`,
    widthM,
    stylesheet: `svg > :not(defs):not(#${speciesId}) { display: none }`,
  };
}

function createSource(fileName: string, widthM: number, stylesheet?: string): SpriteSource {
  return { filePath: `${SPRITE_DIRECTORY}/${fileName}.svg`, widthM, stylesheet };
}

/** Each animal faces left. */
export const SPRITE_SOURCES = {
  chough: createSpeciesSource("chough", 0.62),
  hare: createSpeciesSource("brown-hare", 0.8),
  flyingChough: createSource("flying-chough", 1.1),
  gannet: createSource("gannet", 2.2),
  porpoises: createSource("porpoises", 58),
  sailingBoat: createSource("sailing-boat", 42),
  sheep: createSource("sheep", 1.25, ".grazing { display: none }"),
  grazingSheep: createSource("sheep", 1.25, ".standing { display: none }"),
  greyPony: createSource(
    "pony",
    1.85,
    ".grazing { display: none } .coat { color: #e9e4d8 } .hair { color: #a9a59c }",
  ),
  bayPony: createSource("pony", 1.8, ".standing { display: none }"),
  boulder: createSource("boulder", 1.9),
  crag: createSource("boulder", 17),
  cottage: createSource("cottage", 19),
  lighthouse: createSource("lighthouse", 80),
};

export type SpriteName = keyof typeof SPRITE_SOURCES;

const pngsByName = new Map<SpriteName, Promise<Buffer>>();

async function renderSource({ filePath, stylesheet = "" }: SpriteSource): Promise<Buffer> {
  const svg = (await readFile(filePath, "utf8")).replace(
    "</svg>",
    `<style>${stylesheet}</style></svg>`,
  );
  return sharp(await sharp(Buffer.from(svg)).png().toBuffer())
    .trim()
    .toBuffer();
}

/** Returns the sprite as a PNG with no margin. */
export function getSpritePng(name: SpriteName): Promise<Buffer> {
  const png = pngsByName.get(name) ?? renderSource(SPRITE_SOURCES[name]);
  pngsByName.set(name, png);
  return png;
}
