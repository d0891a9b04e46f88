import { beforeAll, expect, it } from "vitest";

import { publishReportContent } from "../support/reportContent";
import {
  createJpeg,
  getAsCentre,
  getTestNow,
  postPhotos,
  submitReport,
} from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer({ getNow: getTestNow });
let serverId;

async function listGuardedRoutes(prefix) {
  const { paths } = (await api.server.inject("/openapi.json")).json();
  return Object.keys(paths)
    .filter((path) => path.startsWith(prefix))
    .flatMap((path) =>
      Object.keys(paths[path]).map((method) => ({ method, url: path.replace(/{\w+}/g, "a") })),
    );
}

async function getStatusCodes(prefix, headers) {
  const routes = await listGuardedRoutes(prefix);
  const responses = await Promise.all(
    routes.map((route) => api.server.inject({ ...route, headers })),
  );
  return [...new Set(responses.map(({ statusCode }) => statusCode))];
}

beforeAll(async () => {
  await publishReportContent(api.database);
  serverId = await submitReport(api.server, { photoIds: ["a"] });
  await postPhotos(api.server, serverId, { a: await createJpeg() });
});

it.each(["json", "csv", "dwc"])("gives a report as %s to its own centre only", async (format) => {
  const url = `/centre/reports?format=${format}&recordsCentreId=wwbic`;

  expect((await getAsCentre(api, "wwbic", url)).body).toContain(serverId);
  expect((await getAsCentre(api, "cofnod", url)).body).not.toContain(serverId);
});

it("gives a photo to its own centre, uncached", async () => {
  const { headers } = await getAsCentre(api, "wwbic", `/centre/reports/${serverId}/photos/a`);

  expect(headers).toMatchObject({ "content-type": "image/jpeg", "cache-control": "no-store" });
});

it("answers 404 to another centre that asks for the photo", async () => {
  expect(
    (await getAsCentre(api, "cofnod", `/centre/reports/${serverId}/photos/a`)).statusCode,
  ).toBe(404);
});

it("keeps a submitted report out of GET /records", async () => {
  const response = await api.server.inject("/records?speciesId=grey-seal&lat=51.73&lon=-5.25");

  expect(response.json()).toEqual({ records: [] });
});

it.each(["/centre/", "/editor/"])(
  "answers 401 on every %s route without a token",
  async (prefix) => {
    expect(await getStatusCodes(prefix, {})).toEqual([401]);
  },
);

it.each(["/centre/", "/editor/"])(
  "answers 401 on every %s route to an unknown token",
  async (prefix) => {
    expect(await getStatusCodes(prefix, { authorization: "Bearer unknown" })).toEqual([401]);
  },
);

it("answers 403 on every centre route to an editor", async () => {
  expect(await getStatusCodes("/centre/", await api.createEditorHeaders())).toEqual([403]);
});

it("answers 403 on every editor route to a centre", async () => {
  expect(await getStatusCodes("/editor/", await api.createCentreHeaders("wwbic"))).toEqual([403]);
});
