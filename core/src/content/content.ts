import type { z } from "zod";

import { areaSchema } from "./area";
import { codeSchema } from "./code";
import { localitySchema } from "./locality";
import { recordsCentreSchema } from "./recordsCentre";
import { routeSchema, safariRegionSchema, sceneSchema } from "./safari";
import { siteSchema } from "./site";
import { speciesSchema } from "./species";
import { tideEventSchema, tidePortSchema } from "./tide";
import { zoneSchema } from "./zone";

/** The item schema of each content type, under its key in `GET /content`. */
export const contentSchemas = {
  species: speciesSchema,
  zones: zoneSchema,
  codes: codeSchema,
  sites: siteSchema,
  areas: areaSchema,
  recordsCentres: recordsCentreSchema,
  localities: localitySchema,
  tidePorts: tidePortSchema,
  tideEvents: tideEventSchema,
  safariRegions: safariRegionSchema,
  routes: routeSchema,
  scenes: sceneSchema,
};

export type ContentType = keyof typeof contentSchemas;
export type ContentItem<Type extends ContentType> = z.infer<(typeof contentSchemas)[Type]>;
export type Content = { [Type in ContentType]: ContentItem<Type>[] };

export const CONTENT_TYPES = Object.keys(contentSchemas) as ContentType[];
