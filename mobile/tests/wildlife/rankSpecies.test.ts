import { rankSpecies } from "@/wildlife/rankSpecies";

import { createSpecies } from "./createSpecies";

const JUNE_IN_GWYNEDD = { month: 6, areaId: "gwynedd" };

function createWader(id, overrides = {}) {
  return createSpecies({ id, traits: { kinds: ["wader"], sizeClasses: ["small"] }, ...overrides });
}

function rankIds(species, answers) {
  return rankSpecies(species, answers, JUNE_IN_GWYNEDD).map((candidate) => candidate.species.id);
}

it("ranks a species in season above an equal match out of season", () => {
  const species = [createWader("winter", { months: [1] }), createWader("summer", { months: [6] })];

  expect(rankIds(species, { kind: "wader" })).toEqual(["summer", "winter"]);
});

it("ranks a species of the area above an equal match from elsewhere", () => {
  const species = [
    createWader("southern", { areaIds: ["swansea"] }),
    createWader("local", { areaIds: ["gwynedd"] }),
  ];

  expect(rankIds(species, { kind: "wader" })).toEqual(["local", "southern"]);
});

it("lets one fitting answer outweigh both the month and the area", () => {
  const species = [
    createWader("local", { months: [6], areaIds: ["gwynedd"] }),
    createWader("fitting", { habitats: ["saltmarsh"] }),
  ];

  expect(rankIds(species, { kind: "wader", setting: "estuary" })).toEqual(["fitting", "local"]);
});

it("ranks a species of an adjacent setting above one of an unrelated setting", () => {
  const species = [
    createWader("unrelated", { habitats: ["cliff"] }),
    createWader("adjacent", { habitats: ["estuary"] }),
  ];

  expect(rankIds(species, { kind: "wader", setting: "beach" })).toEqual(["adjacent", "unrelated"]);
});

it("names the answers that a candidate does not fit", () => {
  const [candidate] = rankSpecies(
    [createWader("redshank")],
    { kind: "wader", sizeClass: "huge" },
    JUNE_IN_GWYNEDD,
  );

  expect(candidate.mismatches).toEqual(["sizeClass"]);
});

it("leaves out a species that fits no answer", () => {
  expect(rankIds([createWader("redshank", { months: [6] })], { kind: "fish" })).toEqual([]);
});

it("returns nothing when every question is skipped", () => {
  expect(rankIds([createWader("redshank", { months: [6] })], {})).toEqual([]);
});

it("returns at most five candidates", () => {
  const species = ["a", "b", "c", "d", "e", "f"].map((id) => createWader(id));

  expect(rankIds(species, { kind: "wader" })).toHaveLength(5);
});
