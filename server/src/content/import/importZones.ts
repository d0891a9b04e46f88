import { indexById } from "@glannau/core/content/collections";
import { contentIdSchema } from "@glannau/core/content/fields";
import { type Zone, zoneSchema } from "@glannau/core/content/zone";
import type { Coordinate, PolygonGeometry } from "@glannau/core/geo/geometry";
import { rewind } from "@turf/rewind";

import { normalizeName } from "../../csv/normalizeName";
import type { JsonObject } from "../json";
import { type CoordinateSystem, readZoneLayer, type ZoneFeature } from "./readZoneLayer";

const ZONE_FIELDS = new Map(
  Object.keys(zoneSchema.shape).map((field) => [normalizeName(field), field]),
);

/** The options of the import-zones command. */
export interface ZoneImportOptions {
  /** The zone whose outline all the features form together. Their attributes are then ignored. */
  id?: string;
  crs?: CoordinateSystem;
}

type ZoneUpdate = JsonObject & { id: string };

/** Returns a geometry with the winding of RFC 7946: outer rings anticlockwise, holes clockwise. */
function createPolygon(parts: Coordinate[][][]): unknown {
  const geometry: PolygonGeometry =
    parts.length === 1
      ? { type: "Polygon", coordinates: parts[0] }
      : { type: "MultiPolygon", coordinates: parts };
  return rewind(geometry);
}

/**
 * Returns the non-empty attributes that name a zone field, such as `NAME_EN`, under that field's
 * name.
 */
function getZoneFields(attributes: JsonObject): JsonObject {
  const fields: JsonObject = {};
  for (const [name, attribute] of Object.entries(attributes)) {
    const field = ZONE_FIELDS.get(normalizeName(name));
    const value = typeof attribute === "string" ? attribute.trim() : (attribute ?? "");
    if (field !== undefined && value !== "") fields[field] = value;
  }
  if (typeof fields.speciesIds === "string") {
    fields.speciesIds = fields.speciesIds.split(/[\s,;]+/).filter(Boolean);
  }
  return fields;
}

function toZoneUpdates(features: ZoneFeature[]): ZoneUpdate[] {
  const featureNumbers = new Map<string, number>();
  return features.map(({ attributes, parts }, index) => {
    const fields = getZoneFields(attributes);
    const id = contentIdSchema.safeParse(fields.id).data;
    if (id === undefined) {
      throw new Error(
        `Feature ${index + 1}: expected an id attribute such as "skomer-north-haven", received ${JSON.stringify(fields.id ?? null)}. ` +
          "To replace the outline of one zone, pass --id.",
      );
    }
    if (featureNumbers.has(id)) {
      throw new Error(
        `Features ${featureNumbers.get(id)} and ${index + 1} both have the id "${id}". Merge them into one MultiPolygon.`,
      );
    }
    featureNumbers.set(id, index + 1);
    return { ...fields, id, polygon: createPolygon(parts) };
  });
}

/**
 * Returns `zones`, unvalidated, with the features of `geoJson` applied. A zone keeps the fields
 * that its feature lacks.
 */
export function importZones(
  zones: Zone[],
  geoJson: unknown,
  { id, crs }: ZoneImportOptions,
): unknown[] {
  const zonesById = indexById<ZoneUpdate>(zones);
  if (id !== undefined && !zonesById.has(id)) throw new Error(`No zone has the id "${id}"`);

  const features = readZoneLayer(geoJson, crs);
  const updates =
    id === undefined
      ? toZoneUpdates(features)
      : [{ id, polygon: createPolygon(features.flatMap(({ parts }) => parts)) }];
  for (const update of updates) {
    zonesById.set(update.id, { ...zonesById.get(update.id), ...update });
  }
  return [...zonesById.values()];
}
