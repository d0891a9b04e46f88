import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { describe, expect, it } from "vitest";

import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import { getPublishedContent } from "../../src/content/publishedContent";
import { contentItems, publications } from "../../src/content/tables";
import { createContent, createContentDirectory, editItemFile } from "../support/contentFixtures";
import {
  createPublishedDirectory,
  pullNewDirectory,
  runCommand,
  setUpEditorCli,
} from "../support/editorCli";
import { publishRepositoryContent } from "../support/reportContent";

const ZONE_FILE = "zones/north-haven.geojson";
const SPECIES_FILE = "species/puffin.json";

const api = setUpEditorCli();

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
    expect((await loadContentDirectory(directory)).zones[0].status).toBe("law");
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
