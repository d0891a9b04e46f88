import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { AppState } from "react-native";

import { SNAPSHOT_GENERATED_AT } from "@/content/bundledContent";
import {
  clearCachedContent,
  loadCachedContent,
  startContentSync,
} from "@/content/contentLifecycle";
import { getContent } from "@/content/contentStore";
import { syncContent } from "@/content/contentSync";
import { checkIsOnline } from "@/network/connectionStore";

import { installTestServices } from "../support/services";
import { BUNDLED, createContentResponse, createLoginPageResponse, waitForAbort } from "./support";

const [ZONE, OTHER_ZONE] = BUNDLED.zones;
const [SPECIES] = BUNDLED.species;
const EDITED_ZONE = { ...ZONE, ruleEn: "Keep 200 m away." };
const FULL_URL = "https://api.example.org/content";

let services;

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse(SNAPSHOT_GENERATED_AT) + 60_000,
    doNotFake: ["queueMicrotask", "nextTick"],
  });
  jest.spyOn(console, "warn").mockImplementation(() => {});
  services = installTestServices();
  await loadCachedContent();
});

function syncWith(fields) {
  services.fetch.mockResolvedValueOnce(createContentResponse(fields));
  return syncContent();
}

function syncEditedContent() {
  return syncWith({ zones: [EDITED_ZONE, OTHER_ZONE], species: [SPECIES] });
}

function getLastUrl() {
  return services.fetch.mock.lastCall[0];
}

describe("the first sync", () => {
  it("sends no since, and replaces the snapshot", async () => {
    await syncEditedContent();

    expect(getLastUrl()).toBe(FULL_URL);
    expect(getContent().zones).toEqual([EDITED_ZONE, OTHER_ZONE]);
  });

  it("keeps the same object and writes no file if the server equals the snapshot", async () => {
    await syncWith(BUNDLED);

    expect(getContent()).toBe(BUNDLED);
    expect(services.files.writeFile).not.toHaveBeenCalled();
  });

  it.each([
    ["is empty", {}],
    ["has only unreadable items", { species: [{ id: "dodo" }] }],
  ])("keeps the snapshot if the server %s", async (_name, fields) => {
    await syncWith(fields);

    expect(getContent()).toBe(BUNDLED);
  });
});

describe("a later sync", () => {
  beforeEach(syncEditedContent);

  it("sends the last updatedAt, also after a restart", async () => {
    await loadCachedContent();
    await syncWith({});

    expect(getLastUrl()).toBe(`${FULL_URL}?since=2027-02-01T09%3A00%3A00.000Z`);
  });

  it("applies a deletion, and keeps the arrays of other types", async () => {
    const { species } = getContent();

    await syncWith({ deleted: [{ type: "zones", id: ZONE.id }] });

    expect(getContent().zones).toEqual([OTHER_ZONE]);
    expect(getContent().species).toBe(species);
  });

  it("keeps its version of an item of a newer shape, and applies the others", async () => {
    const editedOtherZone = { ...OTHER_ZONE, ruleEn: "No landing." };

    await syncWith({
      zones: [
        { ...ZONE, type: "windFarm" },
        { ...editedOtherZone, newField: 1 },
      ],
      webcams: [{ id: "skomer" }],
      deleted: [{ type: "webcams", id: "ramsey" }],
    });

    expect(getContent().zones).toEqual([EDITED_ZONE, editedOtherZone]);
  });

  it("starts again if the server's updatedAt has gone backwards", async () => {
    const updatedAt = "2027-01-01T09:00:00.000Z";
    services.fetch.mockResolvedValueOnce(createContentResponse({ updatedAt }));

    await syncWith({ updatedAt, zones: [ZONE] });

    expect(getLastUrl()).toBe(FULL_URL);
    expect(getContent().zones).toEqual([ZONE]);
  });

  it.each([
    ["is unreachable", () => Promise.reject(new TypeError("Network request failed"))],
    ["refuses", async () => new Response("", { status: 503 })],
    ["is a Wi-Fi login page", async () => createLoginPageResponse()],
    [
      "omits the content types",
      async () => Response.json({ updatedAt: "2027-03-01T09:00:00Z", deleted: [] }),
    ],
    ["sends an item without an id", async () => createContentResponse({ zones: [null] })],
  ])("keeps the cache if the server %s", async (_name, fetchResponse) => {
    services.fetch.mockImplementationOnce(fetchResponse);

    await expect(syncContent()).rejects.toThrow("API request failed");
    expect(getContent().zones).toEqual([EDITED_ZONE, OTHER_ZONE]);
  });

  it("times out after 10 s", async () => {
    services.fetch.mockImplementationOnce(waitForAbort);
    const handleRejection = jest.fn();
    syncContent().catch(handleRejection);

    await jest.advanceTimersByTimeAsync(9999);
    expect(handleRejection).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleRejection.mock.lastCall[0].failure).toEqual({ kind: "timeout" });
  });

  it("keeps the previous cache if the pointer cannot be written", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

    await expect(syncWith({ zones: [ZONE] })).rejects.toThrow("Disk full");
    await loadCachedContent();
    expect(getContent().zones).toEqual([EDITED_ZONE, OTHER_ZONE]);
  });

  it("deletes the previous cache file", async () => {
    await syncWith({ zones: [ZONE] });

    expect(services.files.listFiles("content")).toEqual(["2.json"]);
  });

  it("is discarded if the user clears data during the request", async () => {
    services.fetch.mockImplementationOnce(async () => {
      await clearCachedContent();
      return createContentResponse({ zones: [EDITED_ZONE] });
    });

    await syncContent();

    expect(getContent()).toBe(BUNDLED);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe("a corrupt cache", () => {
  it.each([
    ["a truncated file", () => services.files.contents.set("content/1.json", '{"version":1')],
    ["a missing file", () => services.files.contents.clear()],
    ["a corrupt pointer", () => AsyncStorage.setItem("contentCache", "{")],
  ])("falls back to the snapshot and a full sync after %s", async (_name, corruptCache) => {
    await syncEditedContent();
    await corruptCache();

    await loadCachedContent();

    expect(getContent()).toBe(BUNDLED);
    await syncEditedContent();
    expect(getLastUrl()).toBe(FULL_URL);
  });
});

describe("after an app update", () => {
  async function updateApp() {
    Constants.expoConfig.version = `${Constants.expoConfig.version}.1`;
    await loadCachedContent();
  }

  it("uses a snapshot that is newer than the last sync", async () => {
    jest.setSystemTime(Date.parse(SNAPSHOT_GENERATED_AT) - 60_000);
    await syncEditedContent();

    await updateApp();

    expect(getContent()).toBe(BUNDLED);
  });

  it("keeps a cache that is newer than the snapshot", async () => {
    await syncEditedContent();

    await updateApp();

    expect(getContent().zones).toEqual([EDITED_ZONE, OTHER_ZONE]);
  });

  it("fills in the fields and types that a version 1 cache of an earlier release lacks", async () => {
    const text =
      '{"version":1,"content":{"codes":[{"id":"diving","titleEn":"Diving"}]},"mediaSizes":{}}';
    const lastSync = {
      updatedAt: "2027-02-01T09:00:00Z",
      checkedAt: new Date(),
      releaseId: "0.9.0",
    };
    services.files.contents.set("content/1.json", text);
    await AsyncStorage.setItem(
      "contentCache",
      JSON.stringify({
        version: 1,
        data: { lastSync, file: { name: "1.json", textLength: text.length } },
      }),
    );

    await loadCachedContent();

    expect(getContent().codes).toMatchObject([{ id: "diving", titleCy: "", keyFigures: [] }]);
    expect(getContent().zones).toBe(BUNDLED.zones);
  });

  it("sends no since", async () => {
    await syncEditedContent();
    await updateApp();

    await syncEditedContent();

    expect(getLastUrl()).toBe(FULL_URL);
  });
});

it("syncs at launch, on foreground and on reconnection, although each attempt fails", async () => {
  const subscriptions = startContentSync();

  AppState.addEventListener.mock.lastCall[1]("active");
  for (const isConnected of [false, true]) {
    services.network.setConnected(isConnected);
    await checkIsOnline();
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(services.fetch).toHaveBeenCalledTimes(3);
  subscriptions.forEach((unsubscribe) => unsubscribe());
});
