import { router } from "expo-router";

/** Opens the photograph at `photoIndex` full screen or, without an index, the illustration. */
export function openSpeciesPicture(id: string, photoIndex?: number): void {
  router.push({ pathname: "/species/[id]/picture", params: { id, photoIndex } });
}

export function openComparison(id: string, otherId: string): void {
  router.push({ pathname: "/species/[id]/compare", params: { id, otherId } });
}

/** Opens a report on `speciesId`, or with the species still to choose if it is undefined. */
export function openSpeciesReport(type: "wildlife" | "invasive", speciesId?: string): void {
  router.navigate({ pathname: "/report/new", params: { type, speciesId } });
}

/** Opens a wildlife report with "Not sure" preselected. */
export function openUnidentifiedReport(): void {
  router.navigate({ pathname: "/report/new", params: { type: "wildlife", unidentified: "true" } });
}
