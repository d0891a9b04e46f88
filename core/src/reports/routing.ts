import type { Area } from "../content/area";
import { findArea } from "../geo/areas";
import type { ReportFields } from "./report";

/** The Royal Commission receives archaeology reports from all of Wales. */
export const ARCHAEOLOGY_CENTRE_ID = "rcahmw";

/**
 * Returns the id of the centre that receives `report`: that of the Area containing it, or else the
 * nearest. Returns undefined if it needs an Area and `areas` is empty.
 */
export function findRecordsCentreId(
  { type, lat, lon }: Pick<ReportFields, "type" | "lat" | "lon">,
  areas: readonly Area[],
): string | undefined {
  if (type === "archaeology") return ARCHAEOLOGY_CENTRE_ID;
  return findArea(areas, { lat, lon })?.recordsCentreId;
}
