import { cy } from "@/i18n/cy";
import { en } from "@/i18n/en";
import { formatRelativeDate } from "@/i18n/formatDate";
import { formatDistance } from "@/i18n/formatDistance";

function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Leaves out the plural forms below "other", which may spell their number out. */
function getPlaceholdersByKey(strings) {
  const entries = flattenStrings(strings).filter(([key]) => !/_(zero|one|two|few|many)$/.test(key));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

it("selects the six Welsh plural forms where Intl.PluralRules is missing, as on Hermes", () => {
  const categories = ["zero", "one", "two", "few", "many", "other"];
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = jest.requireActual("@/i18n/i18n");
  categories.forEach((category) => i18n.addResource("cy", "test", `form_${category}`, category));

  const forms = [0, 1, 2, 3, 6, 4].map((count) => i18n.t("test:form", { count, lng: "cy" }));

  expect(forms).toEqual(categories);
});

it("has the same keys and placeholders in both languages", () => {
  expect(getPlaceholdersByKey(cy)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  ["2027-09-11", "cy", "Heddiw"],
  ["2027-09-10", "en", "Yesterday"],
  ["2027-03-02", "cy", "Dydd Mawrth 2 Mawrth"],
  ["2026-12-25", "en", "25 December 2026"],
])("on 11 September 2027, formats %s in %s as %s", (date, language, expectedText) => {
  expect(formatRelativeDate(date, "2027-09-11", language)).toBe(expectedText);
});

it.each([
  [276, "280 m"],
  [996, "1.0 km"],
  [3420, "3.4 km"],
  [27_400, "27 km"],
])("formats %d m as %s", (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
