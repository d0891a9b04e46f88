import { z } from "zod";

import { contentIdSchema, imageCreditsSchema, photosSchema, translationSchema } from "./fields";

export const SPECIES_GROUPS = [
  "seabirds",
  "mammals",
  "fish",
  "invertebrates",
  "plants",
  "seaweeds",
] as const;

const HABITATS = [
  "beach",
  "cliff",
  "dune",
  "estuary",
  "grassland",
  "harbour",
  "heath",
  "island",
  "rock-pool",
  "rocky-shore",
  "saltmarsh",
  "sea",
  "shingle",
] as const;

/** What a species looks like to a visitor, which need not follow its taxonomic group. */
export const SPECIES_KINDS = [
  "gull",
  "diving-bird",
  "wader",
  "land-bird",
  "furred-mammal",
  "dolphin",
  "fish",
  "crab",
  "shell",
  "soft-animal",
  "plant",
  "seaweed",
] as const;

/** In ascending order. The boundaries are 10 cm, 30 cm, 60 cm and 1.5 m. */
export const SIZE_CLASSES = ["tiny", "small", "medium", "large", "huge"] as const;

export const COLOURS = [
  "black",
  "white",
  "grey",
  "brown",
  "red",
  "orange",
  "yellow",
  "green",
  "blue",
  "pink",
] as const;

const fractionSchema = z.number().min(0).max(1);

const fieldMarkSchema = z.object({
  textEn: translationSchema,
  textCy: translationSchema,
  /** Centre of the numbered badge, as fractions of the illustration's width and height. */
  position: z.object({ x: fractionSchema, y: fractionSchema }).optional(),
});

const similarSpeciesSchema = z.object({
  speciesId: contentIdSchema,
  /** Describes the species `speciesId` by contrast with the species that holds this entry. */
  differenceEn: translationSchema,
  differenceCy: translationSchema,
});

/** The answers to "What did I see?" that fit a species. */
const traitsSchema = z.object({
  /** The most likely kind comes first. */
  kinds: z.array(z.enum(SPECIES_KINDS)).default([]),
  /** The most usual size class comes first. */
  sizeClasses: z.array(z.enum(SIZE_CLASSES)).default([]),
  /** Colours that nearly every observer would name. */
  mainColours: z.array(z.enum(COLOURS)).default([]),
  /** Colours of small parts, of the young or of less common forms. */
  minorColours: z.array(z.enum(COLOURS)).default([]),
});

export const speciesSchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  scientificName: z.string().min(1),
  /** Plurals and local names, in either language, that search also matches. */
  aliases: z.array(z.string().min(1)).default([]),
  group: z.enum(SPECIES_GROUPS),
  isInvasive: z.boolean(),
  isBig5: z.boolean(),
  isSensitive: z.boolean(),
  /** Side of the smallest grid square in which a record of this species may be published. */
  publicResolutionM: z.literal([1000, 10_000]),
  /** UK Species Inventory taxon version key. */
  taxonKey: z.string().min(1).optional(),
  sizeEn: translationSchema,
  sizeCy: translationSchema,
  idTextEn: translationSchema,
  idTextCy: translationSchema,
  fieldMarks: z.array(fieldMarkSchema).default([]),
  similarSpecies: z.array(similarSpeciesSchema).default([]),
  traits: traitsSchema.prefault({}),
  /** The most typical habitat comes first. */
  habitats: z.array(z.enum(HABITATS)).default([]),
  /** Best months to look, from 1 to 12. */
  months: z.array(z.int().min(1).max(12)).default([]),
  /** Areas where the species is best seen or, for an invasive species, has been recorded. */
  areaIds: z.array(contentIdSchema).default([]),
  /** Areas where an invasive species is worth looking for. */
  watchAreaIds: z.array(contentIdSchema).default([]),
  viewingLocalityIds: z.array(contentIdSchema).default([]),
  /** One fact per line. */
  factsEn: translationSchema,
  factsCy: translationSchema,
  /** How to watch it without harm or, for an invasive species, what to do on finding it. */
  conductEn: translationSchema,
  conductCy: translationSchema,
  hazardEn: translationSchema,
  hazardCy: translationSchema,
  codeId: contentIdSchema.optional(),
  photos: photosSchema,
  imageCredits: imageCreditsSchema,
});

export type Species = z.infer<typeof speciesSchema>;
export type SpeciesGroup = Species["group"];
export type Habitat = (typeof HABITATS)[number];
export type FieldMark = z.infer<typeof fieldMarkSchema>;
export type SpeciesKind = (typeof SPECIES_KINDS)[number];
export type SizeClass = (typeof SIZE_CLASSES)[number];
export type Colour = (typeof COLOURS)[number];
