import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { beforeAll, beforeEach, describe, expect, it, vi } from "vitest";

import { createToken } from "../../src/auth/tokens";
import { createContentProgram } from "../../src/cli/contentProgram";
import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import { getPublishedContent } from "../../src/content/publishedContent";
import { contentItems, publications } from "../../src/content/tables";
import { notices } from "../../src/notices/tables";
import {
  createContent,
  createContentDirectory,
  createImage,
  createTemporaryDirectory,
  createTemporaryFile,
  createTideEvent,
  editItemFile,
} from "../support/contentFixtures";
import { createRectangle, publishRepositoryContent } from "../support/reportContent";
import { setUpTestServer } from "../support/testServer";

const ZONE_FILE = "zones/north-haven.geojson";
const SPECIES_FILE = "species/puffin.json";
const CREDIT_OPTIONS = ["--credit=Test Photographer", "--licence=CC BY 4.0"];

const api = setUpTestServer();
const logSpy = vi.spyOn(console, "log").mockImplementation(() => {});

beforeAll(async () => {
  vi.stubEnv("API_URL", await api.server.listen({ host: "127.0.0.1", port: 0 }));
  vi.stubEnv("EDITOR_TOKEN", await createToken(api.database, { role: "editor" }));
});

beforeEach(() => api.clearTables(contentItems, publications, notices));

/** Returns what the command printed. */
async function runCommand(...commandArguments) {
  logSpy.mockClear();
  await createContentProgram().parseAsync(commandArguments, { from: "user" });
  return logSpy.mock.calls.join("\n");
}

async function createPublishedDirectory() {
  const directory = await createContentDirectory();
  await runCommand("publish", directory);
  return directory;
}

async function pullNewDirectory() {
  const directory = join(await createTemporaryDirectory(), "pulled");
  await runCommand("pull", directory);
  return directory;
}

async function publishColleagueEdit(filePath, fields) {
  const directory = await pullNewDirectory();
  await editItemFile(directory, filePath, fields);
  await runCommand("publish", directory);
}

describe("publish", () => {
  it("publishes a new copy to an empty server, and again after an edit", async () => {
    const directory = await createPublishedDirectory();
    await editItemFile(directory, ZONE_FILE, { status: "law" });

    await runCommand("publish", directory);

    expect((await getPublishedContent(api.database)).zones[0].status).toBe("law");
  });

  it("lists changes in a dry run, and publishes nothing", async () => {
    const directory = await createPublishedDirectory();
    await writeFile(
      join(directory, "codes/diving.json"),
      '{"id": "diving", "titleEn": "Diving", "titleCy": "Deifio"}',
    );
    await editItemFile(directory, ZONE_FILE, { status: "law" });
    await rm(join(directory, SPECIES_FILE));

    const output = await runCommand("publish", directory, "--dry-run");

    expect(output).toContain(
      "added   codes/diving\nchanged zones/north-haven\nremoved species/puffin\n1 added, 1 changed, 1 removed",
    );
    expect(await getPublishedContent(api.database)).toEqual(createContent());
  });

  it("removes an item only with --confirm-removals", async () => {
    const directory = await createPublishedDirectory();
    await rm(join(directory, SPECIES_FILE));

    await expect(runCommand("publish", directory)).rejects.toThrow(
      /remove from every phone:\s+species\/puffin/,
    );
    await runCommand("publish", directory, "--confirm-removals");
    expect((await getPublishedContent(api.database)).species).toEqual([]);
  });

  it("refuses to undo a colleague's change", async () => {
    const directory = await createPublishedDirectory();
    await publishColleagueEdit(ZONE_FILE, { status: "law" });

    await expect(runCommand("publish", directory)).rejects.toThrow(
      /outdated.*\s+zones\/north-haven/,
    );
  });

  it("refuses to restore a colleague's removal from a copy that was never pulled", async () => {
    await runCommand("publish", await createContentDirectory(createContent({ species: [] })));

    await expect(runCommand("publish", await createContentDirectory())).rejects.toThrow(
      /never pulled.*\s+species\/puffin/,
    );
  });

  it("tells a copy that was never pulled which pull option it needs", async () => {
    await runCommand("publish", await createContentDirectory(createContent({ species: [] })));

    await expect(runCommand("publish", await createContentDirectory())).rejects.toThrow(
      "pull --prefer server",
    );
  });

  it("accepts edits from a new copy once it has been found equal to the server's", async () => {
    await createPublishedDirectory();
    const directory = await createPublishedDirectory();
    await editItemFile(directory, ZONE_FILE, { status: "law" });

    expect(await runCommand("publish", directory)).toContain("0 added, 1 changed, 0 removed");
  });

  it("undoes a colleague's change with --overwrite", async () => {
    const directory = await createPublishedDirectory();
    await publishColleagueEdit(ZONE_FILE, { status: "law" });

    await runCommand("publish", directory, "--overwrite");

    expect(await getPublishedContent(api.database)).toEqual(createContent());
  });
});

describe("pull", () => {
  it("recreates the files and values of the repository's content", async () => {
    const content = await publishRepositoryContent(api.database);
    const listItemFiles = async (directory) =>
      (await readdir(directory, { recursive: true }))
        .filter((path) => /^(?!sources|\.published).*(json|\.(en|cy)\.md)$/.test(path))
        .sort();

    const directory = await pullNewDirectory();

    expect(await listItemFiles(directory)).toEqual(await listItemFiles("content"));
    expect(await loadContentDirectory(directory)).toEqual(content);
  });

  it("does not rewrite a file whose item has not changed", async () => {
    const directory = await createPublishedDirectory();
    const compactText = JSON.stringify(createContent().species[0]);
    await writeFile(join(directory, SPECIES_FILE), compactText);
    await publishColleagueEdit(ZONE_FILE, { status: "law" });

    await runCommand("pull", directory);

    expect(await readFile(join(directory, SPECIES_FILE), "utf8")).toBe(compactText);
  });

  it("keeps an unpublished edit, so that the next publish has both editors' work", async () => {
    const directory = await createPublishedDirectory();
    await editItemFile(directory, SPECIES_FILE, { isBig5: true });
    await publishColleagueEdit(ZONE_FILE, { status: "law" });

    await runCommand("pull", directory);
    await runCommand("publish", directory);

    expect(await getPublishedContent(api.database)).toMatchObject({
      species: [{ isBig5: true }],
      zones: [{ status: "law" }],
    });
  });

  it("does not overwrite a published edit that a restore has lost", async () => {
    const directory = await createPublishedDirectory();
    const itemRows = await api.database.select().from(contentItems);
    const publicationRows = await api.database.select().from(publications);
    await editItemFile(directory, ZONE_FILE, { status: "law" });
    await runCommand("publish", directory);
    await api.clearTables(contentItems, publications);
    await api.database.insert(contentItems).values(itemRows);
    await api.database.insert(publications).values(publicationRows);

    await expect(runCommand("pull", directory)).rejects.toThrow(/restored.*\s+zones\/north-haven/);
  });

  it("deletes the files of an item that a colleague removed", async () => {
    const directory = await createPublishedDirectory();
    const colleagueDirectory = await pullNewDirectory();
    await rm(join(colleagueDirectory, "codes"), { recursive: true });
    await runCommand("publish", colleagueDirectory, "--confirm-removals");

    await runCommand("pull", directory);

    expect(await readdir(join(directory, "codes"))).toEqual([]);
  });

  it.each([
    ["local", "localRule"],
    ["server", "law"],
  ])("stops at a conflict until --prefer %s resolves it", async (side, expectedStatus) => {
    const directory = await createPublishedDirectory();
    await editItemFile(directory, ZONE_FILE, { status: "localRule" });
    await publishColleagueEdit(ZONE_FILE, { status: "law" });

    await expect(runCommand("pull", directory)).rejects.toThrow(
      /changed both here and on the server:\s+zones\/north-haven/,
    );
    await runCommand("pull", directory, "--prefer", side);
    await runCommand("publish", directory);
    expect((await getPublishedContent(api.database)).zones[0].status).toBe(expectedStatus);
  });
});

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
