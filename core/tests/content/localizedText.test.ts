import { expect, it } from "vitest";

import { getLocalizedText } from "../../src/content/localizedText";

it("returns the requested language", () => {
  expect(getLocalizedText({ nameEn: "Puffin", nameCy: "Pâl" }, "name", "cy")).toEqual({
    text: "Pâl",
    isFallback: false,
  });
});

it("falls back to the other language when the translation is blank", () => {
  expect(getLocalizedText({ nameEn: "Puffin", nameCy: " " }, "name", "cy")).toEqual({
    text: "Puffin",
    isFallback: true,
  });
});

it("reports no fallback when both languages are blank", () => {
  expect(getLocalizedText({ nameEn: "", nameCy: "" }, "name", "en")).toEqual({
    text: "",
    isFallback: false,
  });
});
