import { router } from "expo-router";

/** Opens a Big 5 report on `speciesId`, or with the species still to choose if it is undefined. */
export function openBig5Report(speciesId?: string): void {
  router.navigate({ pathname: "/report/new", params: { type: "safariBig5", speciesId } });
}
