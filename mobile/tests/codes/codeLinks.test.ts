import { getContent } from "@/content/contentStore";

it.each([
  ["rock-pooling", "/tides"],
  ["rock-pooling", "/identify"],
  ["wrecks-and-finds", "/report/new?type=archaeology"],
])("the %s code links to %s in both languages", (codeId, expectedPath) => {
  const code = getContent().codes.find(({ id }) => id === codeId);

  expect(code.bodyEn).toContain(`](${expectedPath})`);
  expect(code.bodyCy).toContain(`](${expectedPath})`);
});
