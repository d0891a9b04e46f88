import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";

import { reportPhotos, reports } from "../../src/reports/tables";
import { publishReportContent } from "../support/reportContent";
import {
  createFormData,
  createJpeg,
  createReport,
  getTestNow,
  postPhotos,
  postReport,
  submitReport,
} from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer({ getNow: getTestNow });

function listPhotos() {
  return api.database.select().from(reportPhotos).orderBy(reportPhotos.photoId);
}

async function uploadPhoto(bytes) {
  const serverId = await submitReport(api.server, { photoIds: ["a"] });
  return postPhotos(api.server, serverId, { a: bytes });
}

async function getStoredMetadata() {
  const [{ jpeg }] = await listPhotos();
  return sharp(jpeg).metadata();
}

beforeAll(() => publishReportContent(api.database));
beforeEach(() => api.clearTables(reports));

describe("POST /reports/:id/photos", () => {
  it("acknowledges the stored photo", async () => {
    expect((await uploadPhoto(await createJpeg())).json()).toEqual({ photoIds: ["a"] });
  });

  it("stores a 4032×3024 JPEG with orientation 6 upright at 1536×2048", async () => {
    await uploadPhoto(
      await sharp(await createJpeg(4032, 3024))
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );

    expect(await getStoredMetadata()).toMatchObject({ width: 1536, height: 2048 });
  });

  it("does not enlarge an 800×600 photo", async () => {
    await uploadPhoto(await createJpeg(800, 600));

    expect(await getStoredMetadata()).toMatchObject({ width: 800, height: 600 });
  });

  it("strips EXIF, which can hold a position", async () => {
    const jpeg = await sharp(await createJpeg())
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 43/1 57/1" } })
      .toBuffer();

    await uploadPhoto(jpeg);

    expect((await sharp(jpeg).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata()).exif).toBeUndefined();
  });

  it("converts a PNG to JPEG", async () => {
    await uploadPhoto(
      await sharp(await createJpeg())
        .png()
        .toBuffer(),
    );

    expect(await getStoredMetadata()).toMatchObject({ format: "jpeg" });
  });

  it("acknowledges a repeated upload without replacing the photo", async () => {
    const serverId = await submitReport(api.server, { photoIds: ["a"] });
    await postPhotos(api.server, serverId, { a: await createJpeg(10, 10) });

    const response = await postPhotos(api.server, serverId, { a: await createJpeg(20, 20) });

    expect(response.json()).toEqual({ photoIds: ["a"] });
    expect(await getStoredMetadata()).toMatchObject({ width: 10 });
  });

  it.each([
    ["text", async () => Buffer.from("not an image")],
    ["an empty file", async () => Buffer.alloc(0)],
    [
      "an SVG",
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ["a truncated JPEG", async () => (await createJpeg(800, 600)).subarray(0, 1500)],
  ])("refuses %s", async (_name, createBytes) => {
    const response = await uploadPhoto(await createBytes());

    expect([response.statusCode, response.json().code]).toEqual([422, "photoInvalid"]);
  });

  it("refuses a photo over 50 megapixels from its header alone", async () => {
    const jpeg = await createJpeg();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(7000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(8000, frameHeaderOffset + 7);

    expect((await uploadPhoto(jpeg)).json()).toEqual({
      code: "photoTooLarge",
      message: "Photo a is 8000×7000: the limit is 50 megapixels",
    });
  });

  it("refuses a photo over 10 MB while the client is still sending it", async () => {
    const serverId = await submitReport(api.server, { photoIds: ["a"] });
    const instance = await api.createInstance();
    const url = await instance.listen({ host: "127.0.0.1", port: 0 });

    const response = await fetch(`${url}/reports/${serverId}/photos`, {
      method: "POST",
      body: createFormData({ a: Buffer.alloc(30_000_000) }),
    });

    expect(await response.json()).toEqual({
      code: "photoTooLarge",
      message: "Part a exceeds the limit of 10 MB",
    });
    instance.server.closeAllConnections();
  });

  it("refuses an id that the report did not declare", async () => {
    const serverId = await submitReport(api.server, { photoIds: ["a"] });

    const response = await postPhotos(api.server, serverId, { b: await createJpeg() });

    expect([response.statusCode, response.json().code]).toEqual([422, "photoNotDeclared"]);
  });

  it.each(["00000000-0000-4000-8000-000000000000", "not-a-uuid"])(
    "answers 404 for the report %s",
    async (serverId) => {
      expect((await postPhotos(api.server, serverId, { a: await createJpeg() })).statusCode).toBe(
        404,
      );
    },
  );
});

describe("POST /reports as multipart", () => {
  it.each([
    ["a field", (json) => json],
    ["a file", (json) => Buffer.from(json)],
  ])("stores the photos when the report part is %s", async (_name, toPart) => {
    const report = toPart(JSON.stringify(createReport({ photoIds: ["a", "b"], notes: "Llŷn" })));

    await postReport(
      api.server,
      createFormData({ a: await createJpeg(), report, b: await createJpeg() }),
    );

    expect(await api.database.select().from(reports)).toMatchObject([{ notes: "Llŷn" }]);
    expect(await listPhotos()).toMatchObject([{ photoId: "a" }, { photoId: "b" }]);
  });

  it("stores nothing if a photo is invalid", async () => {
    const report = JSON.stringify(createReport({ photoIds: ["a"] }));

    const response = await postReport(
      api.server,
      createFormData({ report, a: Buffer.from("text") }),
    );

    expect(response.statusCode).toBe(422);
    expect(await api.database.$count(reports)).toBe(0);
  });

  it.each([
    ["no report part", { a: Buffer.from("x") }, 422],
    ["a report part that is not JSON", { report: "{" }, 422],
    ["a report part over 64 KB", { report: "a".repeat(70_000) }, 413],
  ])("refuses %s", async (_name, parts, expectedStatus) => {
    expect((await postReport(api.server, createFormData(parts))).statusCode).toBe(expectedStatus);
  });

  it("refuses a sixth photo", async () => {
    const parts = Object.fromEntries([..."abcdef"].map((photoId) => [photoId, Buffer.from("x")]));

    expect((await postReport(api.server, createFormData(parts))).json().fields).toEqual({
      photoIds: "tooManyPhotos",
    });
  });

  it("refuses a body that ends inside a part", async () => {
    const response = await api.server.inject({
      method: "POST",
      url: "/reports",
      headers: { "content-type": "multipart/form-data; boundary=x" },
      payload: '--x\r\nContent-Disposition: form-data; name="report"\r\n\r\n{',
    });

    expect(response.statusCode).toBe(422);
  });
});

it("deletes a stored photo that a later revision removes", async () => {
  const localId = randomUUID();
  const serverId = await submitReport(api.server, { localId, photoIds: ["a", "b"] });
  await postPhotos(api.server, serverId, { a: await createJpeg(), b: await createJpeg() });

  await submitReport(api.server, { localId, revision: 2, photoIds: ["b"] });

  expect(await listPhotos()).toMatchObject([{ photoId: "b" }]);
});
