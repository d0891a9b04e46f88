import { formatHeight } from "@/tides/formatTide";

it.each([
  [5, "5.0 m"],
  [2.86, "2.9 m"],
  [-0.03, "0.0 m"],
  [-0.2, "-0.2 m"],
])("formats the height %d as %s", (heightM, text) => {
  expect(formatHeight(heightM)).toBe(text);
});
