import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { nativeFiles } from "@/native/files";

function createCacheFile(name, data) {
  const file = new File(Paths.cache, name);
  file.write(data);
  return file;
}

afterEach(() => nativeFiles.deleteDirectory("photos"));

it("resolves a name against the documents directory", () => {
  expect(nativeFiles.getUri("photos/a.jpg")).toBe("file:///mock/document/photos/a.jpg");
});

it("creates the missing parent directories of a file that it writes", async () => {
  await nativeFiles.writeFile("photos/2027/a.txt", "Llŷn");

  expect(await nativeFiles.readText("photos/2027/a.txt")).toBe("Llŷn");
});

it("reads written bytes as base64", async () => {
  await nativeFiles.writeFile("photos/a.jpg", new Uint8Array([0xff, 0xd8, 0xff]));

  expect(await nativeFiles.readBase64("photos/a.jpg")).toBe("/9j/");
});

it("lists the base names in a directory", async () => {
  await nativeFiles.writeFile("photos/a.jpg", "A");
  await nativeFiles.writeFile("photos/b.jpg", "B");

  expect(nativeFiles.listFiles("photos")).toEqual(["a.jpg", "b.jpg"]);
});

it("lists no files for a missing directory", () => {
  expect(nativeFiles.listFiles("photos")).toEqual([]);
});

it("moves a file from the cache into a directory that does not exist yet", async () => {
  const source = createCacheFile("a.jpg", "JPEG");

  await nativeFiles.moveFile(source.uri, "photos/a.jpg");

  expect(await nativeFiles.readText("photos/a.jpg")).toBe("JPEG");
  expect(source.exists).toBe(false);
});

it("rejects a move onto an existing file", async () => {
  await nativeFiles.writeFile("photos/a.jpg", "Old");
  const source = createCacheFile("a.jpg", "New");

  await expect(nativeFiles.moveFile(source.uri, "photos/a.jpg")).rejects.toThrow("already exists");
});

it.each([
  ["deleteFile", "photos/a.jpg"],
  ["deleteDirectory", "photos"],
])("%s removes %s, and can be repeated", async (method, name) => {
  await nativeFiles.writeFile("photos/a.jpg", "JPEG");

  await nativeFiles[method](name);
  await nativeFiles[method](name);

  expect(nativeFiles.hasFile("photos/a.jpg")).toBe(false);
});

it("reads a bundled asset from its local copy", async () => {
  const { uri } = createCacheFile("tiles.zip", new Uint8Array([0x50, 0x4b]));
  jest
    .spyOn(Asset, "fromModule")
    .mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) });

  expect(await nativeFiles.readAsset(1)).toEqual(new Uint8Array([0x50, 0x4b]));
});
