import { getContent } from "@/content/contentStore";
import {
  createInitialValues,
  getTypeChanges,
  isConsentInvalidated,
  parseCount,
} from "@/reports/form/formValues";

import { createValues } from "../factories";

const content = getContent();
const NO_CONTACT = { contactName: "", contactEmail: "" };
const ABERDARON = { lat: 52.804, lon: -4.711 };

it.each([
  [{}, { type: "wildlife" }],
  [{ speciesId: "puffin" }, { type: "wildlife", speciesId: "puffin" }],
  [{ speciesId: "wireweed" }, { type: "invasive", speciesId: "wireweed" }],
  [
    { type: "safariBig5", speciesId: "chough" },
    { type: "safariBig5", speciesId: "chough" },
  ],
  [
    { type: "invasive", speciesId: "puffin" },
    { type: "wildlife", speciesId: "puffin" },
  ],
  [{ siteId: "albion" }, { type: "archaeology", siteId: "albion" }],
  [{ type: "fossil", speciesId: "dragon", siteId: "atlantis" }, { type: "wildlife" }],
])("opens the parameters %j as %j", (params, expectedValues) => {
  const { type, speciesId, siteId } = createInitialValues(params, content, NO_CONTACT, new Date());

  expect({ type, speciesId, siteId }).toEqual(expectedValues);
});

it("clears a native species when the type changes to invasive", () => {
  const puffin = content.species.find(({ id }) => id === "puffin");

  expect(getTypeChanges("invasive", puffin)).toStrictEqual({
    type: "invasive",
    speciesId: undefined,
  });
});

it.each([
  ["a move to another centre's Area", true, {}, ABERDARON],
  ["a change to archaeology", true, {}, { type: "archaeology" }],
  ["a move within Pembrokeshire", false, {}, { lat: 51.672, lon: -4.696 }],
  ["the first position", false, { lat: undefined, lon: undefined }, ABERDARON],
])("after %s, needs consent again: %s", (_description, expected, overrides, changes) => {
  expect(isConsentInvalidated(createValues(overrides), changes, content.areas)).toBe(expected);
});

it.each([
  ["12", 12],
  [" 007 ", 7],
  ["", undefined],
  ["1.5", 0],
  ["-3", 0],
  ["1e3", 0],
])("parses the count %j as %j", (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});
