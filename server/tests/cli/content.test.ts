import { describe, expect, it } from "vitest";

import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import {
  createContent,
  createContentDirectory,
  createImage,
  createTemporaryDirectory,
  createTemporaryFile,
  createTideEvent,
} from "../support/contentFixtures";
import {
  createPublishedDirectory,
  pullNewDirectory,
  runCommand,
  setUpEditorCli,
} from "../support/editorCli";
import { createRectangle, publishRepositoryContent } from "../support/reportContent";

const CREDIT_OPTIONS = ["--credit=Test Photographer", "--licence=CC BY 4.0"];

const api = setUpEditorCli();

it("validate refuses a directory with no content files", async () => {
  await expect(runCommand("validate", await createTemporaryDirectory())).rejects.toThrow(
    "holds no content files",
  );
});

it("import-zones writes nothing if one new zone is incomplete", async () => {
  const directory = await createContentDirectory();
  const geometry = createRectangle(-5.3, 51.72, -5.26, 51.75);
  const features = ["north-haven", "south-haven"].map((id) => ({
    type: "Feature",
    properties: { id },
    geometry,
  }));
  const layerPath = await createTemporaryFile(
    JSON.stringify({ type: "FeatureCollection", features }),
  );

  await expect(runCommand("import-zones", layerPath, "--directory", directory)).rejects.toThrow(
    "item south-haven, field type",
  );
  expect(await loadContentDirectory(directory)).toEqual(createContent());
});

it("import-tides replaces the prediction of the same tide", async () => {
  const directory = await createContentDirectory();
  const tablePath = await createTemporaryFile("date,time,type,height\n01/07/2027,06:52,HW,4.2");

  await runCommand(
    "import-tides",
    tablePath,
    "--port=fishguard",
    "--time-zone=local",
    "--directory",
    directory,
  );

  expect((await loadContentDirectory(directory)).tideEvents).toEqual([
    createTideEvent("2027-07-01T05:52Z"),
  ]);
});

it("upload-photo adds a credited photo, which a publish sends with its size", async () => {
  const directory = await createPublishedDirectory();
  const imagePath = await createTemporaryFile(await createImage(80, 60).png().toBuffer());

  await runCommand(
    "upload-photo",
    imagePath,
    "--species=puffin",
    ...CREDIT_OPTIONS,
    "--directory",
    directory,
  );
  await runCommand("publish", directory);

  const { species, media } = (await api.server.inject("/content")).json();
  const [path] = species[0].photos;
  expect(species[0].imageCredits).toEqual({
    [path]: { credit: "Test Photographer", licence: "CC BY 4.0" },
  });
  expect(media).toEqual([{ path, byteCount: (await api.server.inject(path)).rawPayload.length }]);
});

it("upload-panorama replaces one view of a scene", async () => {
  const [scene] = (await publishRepositoryContent(api.database)).scenes;
  const directory = await pullNewDirectory();
  const imagePath = await createTemporaryFile(await createImage(80, 40).png().toBuffer());

  await runCommand(
    "upload-panorama",
    imagePath,
    "--scene",
    scene.id,
    "--view=changed",
    ...CREDIT_OPTIONS,
    "--directory",
    directory,
  );

  expect((await loadContentDirectory(directory)).scenes[0]).toMatchObject({
    nowImageUrl: scene.nowImageUrl,
    changedImageUrl: expect.stringMatching(/^\/media\//),
  });
});

describe("notices", () => {
  const TEXT_OPTIONS = [
    "--title-en=Pups",
    "--title-cy=Morloi bach",
    "--body-en=Keep away.",
    "--body-cy=Cadwch draw.",
  ];

  it("post-notice shows a notice until the end of its last day in Wales", async () => {
    await runCommand("post-notice", ...TEXT_OPTIONS, "--until=31/08/2099");

    expect((await api.server.inject("/notices")).json().notices).toMatchObject([
      { titleCy: "Morloi bach", expiresAt: "2099-08-31T22:59:59.000Z" },
    ]);
  });

  it("withdraw-notice takes the id that list-notices prints", async () => {
    await runCommand("post-notice", ...TEXT_OPTIONS, "--until=2099-08-31");
    const [noticeId] = (await runCommand("list-notices")).split("\n");

    await runCommand("withdraw-notice", noticeId);

    expect(await runCommand("list-notices")).toBe("There are no current notices");
  });
});
