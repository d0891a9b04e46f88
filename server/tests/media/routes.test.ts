import { createHash } from "node:crypto";

import sharp from "sharp";
import { expect, it } from "vitest";

import { createImage } from "../support/contentFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer();

async function uploadImage(kind, payload) {
  const headers = {
    ...(await api.createEditorHeaders()),
    "content-type": "application/octet-stream",
  };
  return api.server.inject({
    method: "POST",
    url: "/editor/media",
    query: { kind },
    headers,
    payload,
  });
}

async function getStoredMetadata(kind, payload) {
  const { path } = (await uploadImage(kind, payload)).json();
  return sharp((await api.server.inject(path)).rawPayload).metadata();
}

it("serves an upload under the hash of its bytes, as immutable", async () => {
  const { path } = (await uploadImage("photo", await createImage(80, 60).png().toBuffer())).json();

  const { headers, rawPayload } = await api.server.inject(path);

  expect(path).toBe(`/media/${createHash("sha256").update(rawPayload).digest("hex")}`);
  expect(headers).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "public, max-age=31536000, immutable",
  });
});

it("stores a 4032×3024 photo with orientation 6 upright at 1536×2048, without its metadata", async () => {
  const photo = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, exif } = await getStoredMetadata("photo", photo);

  expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
});

it("does not enlarge a small photo", async () => {
  expect(
    await getStoredMetadata("photo", await createImage(800, 600).jpeg().toBuffer()),
  ).toMatchObject({ width: 800, height: 600 });
});

it("reduces a panorama to 4096×2048", async () => {
  expect(
    await getStoredMetadata("panorama", await createImage(5000, 2500).jpeg().toBuffer()),
  ).toMatchObject({ width: 4096, height: 2048 });
});

it("refuses a panorama that is not 2:1", async () => {
  const response = await uploadImage("panorama", await createImage(800, 600).jpeg().toBuffer());

  expect(response.json().message).toBe(
    "The image is 800×600: a panorama must be twice as wide as it is high",
  );
});

it.each([
  ["text", "not an image"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ["an empty file", ""],
])("refuses %s", async (_name, text) => {
  expect((await uploadImage("photo", Buffer.from(text))).statusCode).toBe(422);
});

it("refuses an upload without a token", async () => {
  expect(
    (await api.server.inject({ method: "POST", url: "/editor/media?kind=photo" })).statusCode,
  ).toBe(401);
});

it.each(["a".repeat(64), "%00"])("answers 404 for the key %s", async (key) => {
  expect((await api.server.inject(`/media/${key}`)).statusCode).toBe(404);
});
