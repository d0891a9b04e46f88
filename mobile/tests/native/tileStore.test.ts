import { File, Paths } from "expo-file-system";

import { nativeTileStore } from "@/native/tileStore";

const PNG = Uint8Array.of(137, 80, 78, 71);

beforeEach(() => {
  nativeTileStore.clear("light");
  nativeTileStore.writeTile("light", "7/62/42", PNG);
});

it("writes a tile as z/x/y, with no extension, under its directory", async () => {
  const file = new File(`${nativeTileStore.getDirectory("light")}/7/62/42`);

  expect(await file.bytes()).toEqual(PNG);
});

it("stores tiles in the cache directory, which is not backed up", () => {
  expect(nativeTileStore.getDirectory("light")).toContain(Paths.cache.uri);
});

it("is incomplete once the OS has evicted its oldest file", () => {
  nativeTileStore.markComplete("light", "v1");

  new File(nativeTileStore.getDirectory("light"), "eviction-sentinel").delete();

  expect(nativeTileStore.isComplete("light", "v1")).toBe(false);
});

it("is complete only for the version that was marked", () => {
  nativeTileStore.markComplete("light", "v1");

  expect(nativeTileStore.isComplete("light", "v1")).toBe(true);
  expect(nativeTileStore.isComplete("light", "v2")).toBe(false);
});

it("is incomplete after it is cleared", () => {
  nativeTileStore.markComplete("light", "v1");

  nativeTileStore.clear("light");

  expect(nativeTileStore.isComplete("light", "v1")).toBe(false);
});
