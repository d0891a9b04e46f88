import { router } from "expo-router";

export function openSpecies(id: string): void {
  router.push({ pathname: "/species/[id]", params: { id } });
}

/** Opens the photograph at `photoIndex` full screen or, without an index, the illustration. */
export function openSpeciesPicture(id: string, photoIndex?: number): void {
  router.push({ pathname: "/species/[id]/picture", params: { id, photoIndex } });
}

export function openComparison(id: string, otherId: string): void {
  router.push({ pathname: "/species/[id]/compare", params: { id, otherId } });
}
