import { diffContent } from "@glannau/server/content/diffContent";
import { loadContentDirectory } from "@glannau/server/content/loadContentDirectory";
import { expect, it } from "vitest";

import snapshot from "../../mobile/assets/content/snapshot.json";

it("finds no error or warning in content/", async () => {
  const warnings = [];

  await loadContentDirectory("content", (message) => warnings.push(message));

  expect(warnings).toEqual([]);
});

it("bundles the current content/ (if not, run npm run generate:snapshot)", async () => {
  const changes = diffContent(snapshot, await loadContentDirectory("content"));

  expect(changes.map(({ kind, type, id }) => `${kind} ${type}/${id}`)).toEqual([]);
});
