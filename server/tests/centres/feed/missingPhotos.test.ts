import { expect, it } from "vitest";

import { createJpeg, postPhotos, submitReport } from "../../support/reportFixtures";
import { setUpFeed } from "./support";

const { api, readFeed, setClock } = setUpFeed();

it("withholds a report that has lacked a photo for just under 7 days", async () => {
  const serverId = await submitReport(api.server, { photoIds: ["a", "b"] });
  await postPhotos(api.server, serverId, { a: await createJpeg() });

  setClock("2027-07-17T11:59:59Z");

  expect((await readFeed()).reports).toEqual([]);
});

it("gives a report that has lacked a photo for 7 days, flagged", async () => {
  await submitReport(api.server, { photoIds: ["a"] });

  setClock("2027-07-17T12:00:00Z");

  expect((await readFeed()).reports).toMatchObject([{ photos: [], missingPhotoCount: 1 }]);
});

it("gives a report again when its photo arrives late", async () => {
  const serverId = await submitReport(api.server, { photoIds: ["a"] });
  setClock("2027-07-20T12:00:00Z");
  const { nextCursor } = await readFeed();

  await postPhotos(api.server, serverId, { a: await createJpeg() });

  expect((await readFeed({ after: nextCursor })).reports).toMatchObject([
    { serverId, photos: [{ id: "a" }], missingPhotoCount: 0 },
  ]);
});
