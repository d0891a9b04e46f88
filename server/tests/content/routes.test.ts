import { gunzipSync } from "node:zlib";

import { buildContent } from "@glannau/core/content/collections";
import { beforeEach, describe, expect, it } from "vitest";

import { publishContent } from "../../src/content/publishContent";
import { getPublishedContent } from "../../src/content/publishedContent";
import { contentItems, publications } from "../../src/content/tables";
import { createContent, createSpecies, createZone } from "../support/contentFixtures";
import { publishRepositoryContent } from "../support/reportContent";
import { setUpTestServer } from "../support/testServer";

const EMPTY_UPDATED_AT = "1970-01-01T00:00:00.000Z";
const FIRST_UPDATED_AT = "2027-01-05T09:00:00.000Z";

const api = setUpTestServer();

beforeEach(() => api.clearTables(contentItems, publications));

function publishTestContent(overrides = {}, now = new Date()) {
  return publishContent(api.database, createContent(overrides), { now });
}

function getContent(since?: string, headers = {}) {
  return api.server.inject({ url: "/content", query: since ? { since } : {}, headers });
}

async function putContent(payload, headers?) {
  return api.server.inject({
    method: "PUT",
    url: "/editor/content",
    headers: headers ?? (await api.createEditorHeaders()),
    payload: { content: createContent(), expectedUpdatedAt: EMPTY_UPDATED_AT, ...payload },
  });
}

describe("GET /content", () => {
  it("stamps each item with the time of its publish", async () => {
    await publishTestContent({}, new Date(FIRST_UPDATED_AT));

    expect((await getContent()).json()).toMatchObject({
      updatedAt: FIRST_UPDATED_AT,
      species: [{ id: "puffin", nameCy: "Pâl", updatedAt: FIRST_UPDATED_AT }],
      scenes: [],
      deleted: [],
    });
  });

  it("returns only the changes and deletions after since", async () => {
    const { updatedAt } = await publishTestContent();
    await publishTestContent({ zones: [createZone({ status: "law" })], species: [] });

    expect((await getContent(updatedAt)).json()).toMatchObject({
      zones: [{ id: "north-haven", status: "law" }],
      codes: [],
      species: [],
      deleted: [{ type: "species", id: "puffin" }],
    });
  });

  it("flags a since that is not the time of a publish", async () => {
    await publishTestContent();

    expect((await getContent("2020-01-01T00:00:00Z")).json().isSinceUnknown).toBe(true);
  });

  it("refuses a since that is not a timestamp", async () => {
    expect((await getContent("yesterday")).statusCode).toBe(422);
  });

  it("answers 304 to its ETag until the next publish", async () => {
    await publishTestContent();
    const headers = { "if-none-match": (await getContent()).headers.etag };

    expect((await getContent(undefined, headers)).statusCode).toBe(304);
    await publishTestContent({ species: [] });
    expect((await getContent(undefined, headers)).statusCode).toBe(200);
  });

  it("serves a publish that another instance made", async () => {
    await publishTestContent();
    await getContent();
    const otherInstance = await api.createInstance();

    await publishContent(otherInstance.database, createContent({ species: [] }));

    expect((await getContent()).json().species).toEqual([]);
  });

  it("sends the repository's content in under 500 KB", async () => {
    await publishRepositoryContent(api.database);

    const response = await getContent(undefined, { "accept-encoding": "gzip" });

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeLessThan(500_000);
  });

  it("answers an up-to-date client in under 1 KB, headers included", async () => {
    await publishRepositoryContent(api.database);
    const { rawPayload } = await getContent(undefined, { "accept-encoding": "gzip" });

    const response = await getContent(JSON.parse(gunzipSync(rawPayload).toString()).updatedAt);

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length + JSON.stringify(response.headers).length).toBeLessThan(1000);
  });
});

describe("publishContent", () => {
  it("raises updatedAt when the clock has gone backwards", async () => {
    await publishTestContent({}, new Date("2027-02-01T09:00:00Z"));

    const { updatedAt } = await publishTestContent(
      { species: [] },
      new Date("2027-02-01T08:00:00Z"),
    );

    expect(updatedAt).toBe("2027-02-01T09:00:00.001Z");
  });

  it("keeps the cached content when nothing has changed", async () => {
    await publishTestContent();
    const content = await getPublishedContent(api.database);

    await publishTestContent();

    expect(await getPublishedContent(api.database)).toBe(content);
  });

  it("stores nothing if a statement fails part way", async () => {
    // PostgreSQL refuses a NUL in text, and by then the publication's row has been inserted.
    const content = { ...createContent(), scenes: [{ id: "\0" }] };

    await expect(publishContent(api.database, content)).rejects.toThrow("content_items");
    expect((await getContent()).json()).toMatchObject({ updatedAt: EMPTY_UPDATED_AT, codes: [] });
  });
});

describe("PUT /editor/content", () => {
  it("refuses a request without a token", async () => {
    expect((await putContent({}, {})).statusCode).toBe(401);
  });

  it("refuses a records centre's token", async () => {
    expect((await putContent({}, await api.createCentreHeaders("wwbic"))).statusCode).toBe(403);
  });

  it("publishes nothing if one item is invalid", async () => {
    const response = await putContent({
      content: createContent({ zones: [createZone({ codeId: "sailing" })] }),
    });

    expect(response.json().fields).toEqual({
      "zones/north-haven.geojson, item north-haven, field codeId":
        'No item in codes has the id "sailing"',
    });
    expect((await getContent()).json().species).toEqual([]);
  });

  it("refuses a photo that has not been uploaded", async () => {
    const photo = `/media/${"a".repeat(64)}`;
    const species = [
      createSpecies({
        photos: [photo],
        imageCredits: { [photo]: { credit: "Test", licence: "CC0" } },
      }),
    ];

    const response = await putContent({ content: createContent({ species }) });

    expect(response.json().message).toContain("has not been uploaded to this server");
  });

  it("refuses content with no items", async () => {
    expect((await putContent({ content: buildContent(() => []) })).statusCode).toBe(422);
  });

  it("refuses a removal without canRemove", async () => {
    const { updatedAt } = await publishTestContent();

    const response = await putContent({
      content: createContent({ species: [] }),
      expectedUpdatedAt: updatedAt,
    });

    expect(response.json().code).toBe("removalsNotConfirmed");
  });

  it("accepts only one of two concurrent publishes", async () => {
    const responses = await Promise.all([
      putContent({}),
      putContent({ content: createContent({ species: [] }) }),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});
