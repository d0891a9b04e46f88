import { splitInvasives } from "@/wildlife/splitInvasives";

import { createSpecies } from "./createSpecies";

const puffin = createSpecies({ areaIds: ["conwy"] });
const mittenCrab = createSpecies({
  id: "mitten-crab",
  isInvasive: true,
  areaIds: ["conwy"],
  watchAreaIds: ["conwy", "gwynedd"],
});
const lobster = createSpecies({ id: "lobster", isInvasive: true, watchAreaIds: ["gwynedd"] });
const species = [puffin, mittenCrab, lobster];

it("lists a recorded invasive species once, and no native species", () => {
  expect(splitInvasives(species, "conwy")).toEqual({
    recordedSpecies: [mittenCrab],
    watchListSpecies: [],
  });
});

it("puts species that are not recorded in the area on its watch list", () => {
  expect(splitInvasives(species, "gwynedd")).toEqual({
    recordedSpecies: [],
    watchListSpecies: [mittenCrab, lobster],
  });
});

it("covers every area when none is given", () => {
  expect(splitInvasives(species, undefined)).toEqual({
    recordedSpecies: [mittenCrab],
    watchListSpecies: [lobster],
  });
});
