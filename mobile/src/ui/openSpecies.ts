import { router } from "expo-router";

export function openSpecies(id: string): void {
  router.push({ pathname: "/species/[id]", params: { id } });
}
