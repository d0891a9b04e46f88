// Runs the phone's sync and cache against the server's routes and PostgreSQL. Only the phone's storage is simulated.
import { contentItems, publications } from "@glannau/server/content/tables";
import fc from "fast-check";
import { expect, it, vi } from "vitest";

import { getContent } from "@/content/contentStore";
import { loadCachedContent, resetContent, syncContent } from "@/content/contentSync";
import { setServices } from "@/services/services";

import {
  createContent,
  createSpecies,
  createTideEvent,
  createZone,
} from "../../server/tests/support/contentFixtures";
import { setUpTestServer } from "../../server/tests/support/testServer";

const RUN_COUNT = 100;

const phone = vi.hoisted(() => ({
  storage: new Map(),
  files: new Map(),
  expoConfig: { version: 1 },
  fault: undefined,
}));

function throwIfFault(fault) {
  if (phone.fault === fault) throw new Error(`Simulated ${fault} fault`);
}

vi.mock("expo-constants", () => ({ default: { expoConfig: phone.expoConfig } }));
vi.mock("@/logging/logFailure");
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => phone.storage.get(key) ?? null,
    removeItem: async (key) => phone.storage.delete(key),
    async setItem(key, value) {
      throwIfFault("pointer");
      phone.storage.set(key, value);
    },
  },
}));
vi.mock("../../mobile/assets/content/snapshot.json", async () => {
  const fixtures = await import("../../server/tests/support/contentFixtures");
  return { default: fixtures.createContent() };
});

const api = setUpTestServer();

setServices({
  apiBaseUrl: "",
  async fetch(url) {
    throwIfFault("network");
    const { body, statusCode, headers } = await api.server.inject(url);
    return new Response(body, { status: statusCode, headers });
  },
  files: {
    listFiles: (directory) =>
      [...phone.files.keys()]
        .filter((name) => name.startsWith(`${directory}/`))
        .map((name) => name.split("/")[1]),
    readText: async (name) => phone.files.get(name),
    deleteFile: async (name) => phone.files.delete(name),
    deleteDirectory: async () => phone.files.clear(),
    async writeFile(name, text) {
      phone.files.set(name, text.slice(0, 20));
      throwIfFault("file");
      phone.files.set(name, text);
    },
  },
});

/** Any subset of `keys`, each in one of two versions. `keys` are in id order. */
function createItemsArbitrary(keys, createItem) {
  return fc
    .tuple(
      ...keys.map((key) => fc.constantFrom([], [createItem(key, false)], [createItem(key, true)])),
    )
    .map((itemLists) => itemLists.flat());
}

const contentArbitrary = fc
  .record({
    species: createItemsArbitrary(["chough", "puffin", "skomer"], (id, isBig5) =>
      createSpecies({ id, isBig5 }),
    ),
    zones: createItemsArbitrary(["north-haven", "skomer"], (id, isLaw) =>
      createZone({ id, status: isLaw ? "law" : "voluntary" }),
    ),
    tideEvents: createItemsArbitrary(["2027-07-01T05:45Z", "2027-07-01T18:10Z"], (time, isHigher) =>
      createTideEvent(time, { heightM: isHigher ? 4.8 : 4.2 }),
    ),
  })
  .map(createContent);

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant("publish"), contentArbitrary) },
  { weight: 3, arbitrary: fc.tuple(fc.constant("sync")) },
  {
    weight: 1,
    arbitrary: fc.tuple(fc.constant("failSync"), fc.constantFrom("network", "file", "pointer")),
  },
  { weight: 1, arbitrary: fc.tuple(fc.constant("restoreServer"), fc.nat()) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom("restartApp", "restartApp", "updateApp", "corruptCache")),
  },
);

function createSteps(headers) {
  const backups = [];
  let expectedContent;

  return {
    async publish(content) {
      const { updatedAt } = (await api.server.inject("/content")).json();
      const payload = { content, expectedUpdatedAt: updatedAt, canRemove: true };
      const response = await api.server.inject({
        method: "PUT",
        url: "/editor/content",
        headers,
        payload,
      });
      expect(response.statusCode).toBe(200);
      expectedContent = content;
      backups.push({
        content,
        itemRows: await api.database.select().from(contentItems),
        publicationRows: await api.database.select().from(publications),
      });
    },
    async restoreServer(backupIndex) {
      const { content, itemRows, publicationRows } = backups[backupIndex % backups.length];
      await api.clearTables(contentItems, publications);
      await api.database.insert(contentItems).values(itemRows);
      await api.database.insert(publications).values(publicationRows);
      expectedContent = content;
    },
    async sync() {
      await syncContent();
      expect(getContent()).toEqual(expectedContent);
    },
    async failSync(fault) {
      const contentBefore = getContent();
      phone.fault = fault;
      // A sync with no changes writes no file, so a file fault need not reject.
      await Promise.allSettled([syncContent()]);
      phone.fault = undefined;
      expect(getContent()).toBe(contentBefore);
    },
    async restartApp() {
      const contentBefore = getContent();
      await loadCachedContent();
      expect(getContent()).toEqual(contentBefore);
    },
    async updateApp() {
      phone.expoConfig.version += 1;
      await loadCachedContent();
    },
    async corruptCache() {
      for (const [name, text] of phone.files) phone.files.set(name, text.slice(0, -1));
      await loadCachedContent();
    },
  };
}

it("leaves the phone's content equal to the server's after any sequence of publishes, syncs and faults", async () => {
  const headers = await api.createEditorHeaders();
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: "max" });

  await fc.assert(
    fc.asyncProperty(contentArbitrary, sequenceArbitrary, async (firstContent, sequence) => {
      await api.clearTables(contentItems, publications);
      await resetContent();
      const steps = createSteps(headers);

      await steps.publish(firstContent);
      for (const [stepName, argument] of sequence) await steps[stepName](argument);
      await steps.sync();
      await steps.restartApp();
    }),
    { numRuns: RUN_COUNT, seed: 1 },
  );
});
