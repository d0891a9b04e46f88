import { act, renderHook } from "@testing-library/react-native";

import { clearCachedContent, loadCachedContent } from "@/content/contentLifecycle";
import { syncContent } from "@/content/contentSync";
import { downloadMedia, readMediaBase64 } from "@/content/mediaFiles";
import { useMediaUri } from "@/content/useMediaUri";

import { installTestServices } from "../support/services";
import {
  createJpegResponse,
  createLoginPageResponse,
  createPhotoContentResponse,
  PHOTO_PATHS,
} from "./support";

const [PHOTO_PATH, OTHER_PHOTO_PATH] = PHOTO_PATHS;

let services;

beforeEach(async () => {
  services = installTestServices();
  const { contents, moveFile } = services.files;
  moveFile.mockImplementation(async (sourceUri, name) => {
    const sourceName = sourceUri.replace("file:///documents/", "");
    contents.set(name, contents.get(sourceName)).delete(sourceName);
  });
  await loadCachedContent();
  services.fetch.mockResolvedValueOnce(createPhotoContentResponse());
  await syncContent();
  services.fetch.mockReset().mockImplementation(async () => createJpegResponse());
});

it("switches a photo's URI from the server to the downloaded file", async () => {
  const { result } = renderHook(() => useMediaUri(PHOTO_PATH));
  expect(result.current).toBe(`https://api.example.org${PHOTO_PATH}`);

  await act(() => downloadMedia(PHOTO_PATH));

  expect(result.current).toBe(`file:///documents${PHOTO_PATH}.jpg`);
});

it("downloads a file for base64 only once, also across a restart", async () => {
  await readMediaBase64(PHOTO_PATH);
  await loadCachedContent();

  expect(await readMediaBase64(PHOTO_PATH)).toBe("A".repeat(400_000));
  expect(services.fetch).toHaveBeenCalledTimes(1);
});

it.each([
  ["a Wi-Fi login page", createLoginPageResponse],
  ["a truncated image", () => createJpegResponse(1000)],
])("does not store %s", async (_name, createResponse) => {
  services.fetch.mockResolvedValueOnce(createResponse());

  await expect(downloadMedia(PHOTO_PATH)).rejects.toThrow("invalidResponse");
  expect(services.files.listFiles("media")).toEqual([]);
});

it("deletes a downloaded photo that an editor has removed", async () => {
  await Promise.all(PHOTO_PATHS.map((path) => downloadMedia(path)));
  services.fetch.mockResolvedValueOnce(createPhotoContentResponse([OTHER_PHOTO_PATH]));

  await syncContent();

  expect(services.files.listFiles("media")).toEqual([`${"b".repeat(64)}.jpg`]);
});

it("deletes the cache and every download when the user clears data", async () => {
  await downloadMedia(PHOTO_PATH);

  await clearCachedContent();

  expect([...services.files.contents.keys()]).toEqual([]);
});
