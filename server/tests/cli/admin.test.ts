import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";

import { tokens } from "../../src/auth/tables";
import { createAdminProgram } from "../../src/cli/adminProgram";
import { reportPhotos, reports } from "../../src/reports/tables";
import { createTemporaryDirectory } from "../support/contentFixtures";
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

async function runAdmin(...commandArguments) {
  let output;
  const program = createAdminProgram(async (action) => {
    output = await action(api.database);
  });
  await program.parseAsync(commandArguments, { from: "user" });
  return output;
}

async function getFeedStatus(token) {
  const headers = { authorization: `Bearer ${token}` };
  return (await api.server.inject({ url: "/centre/reports", headers })).statusCode;
}

beforeAll(() => publishReportContent(api.database));
beforeEach(() => api.clearTables(reports, tokens));

describe("tokens", () => {
  it("prints only a token that the server accepts", async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "server/src/cli/admin.ts", "create-token", "centre", "wwbic"],
      { env: { ...process.env, DATABASE_URL: api.databaseUrl } },
    );

    expect(stdout).toMatch(/^glannau_[\w-]{43}\n$/);
    expect(await getFeedStatus(stdout.trim())).toBe(200);
  });

  it("stores only a hash of the token", async () => {
    const token = await runAdmin("create-token", "editor");

    const rows = await api.database.select().from(tokens);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it("refuses a mistyped centre id", async () => {
    await expect(runAdmin("create-token", "centre", "wbic")).rejects.toThrow("Unknown centre wbic");
  });

  it("lists a token's centre and label", async () => {
    await runAdmin("create-token", "centre", "wwbic", "--label", "Nightly import");

    expect(await runAdmin("list-tokens")).toMatch(
      /\n\d+ +centre +wwbic +[\d-]{10} +- +Nightly import$/,
    );
  });

  it("revokes one token and leaves the others", async () => {
    const revokedToken = await runAdmin("create-token", "centre", "wwbic");
    const [{ id }] = await api.database.select().from(tokens);
    const otherToken = await runAdmin("create-token", "centre", "wwbic");

    await runAdmin("revoke-token", String(id));

    expect([await getFeedStatus(revokedToken), await getFeedStatus(otherToken)]).toEqual([
      401, 200,
    ]);
  });

  it("refuses to revoke an unknown id", async () => {
    await expect(runAdmin("revoke-token", "999999")).rejects.toThrow("No token has the id 999999");
  });
});

describe("erase-contact", () => {
  const ERASED = { contactName: null, contactEmail: null };

  it("sends that person's reports, and no others, to the centre again without contact details", async () => {
    const serverId = await submitReport(api.server, { contactEmail: "Recorder@Example.org" });
    await submitReport(api.server, { contactEmail: "other@example.org" });
    const { nextCursor } = (await getAsCentre(api, "wwbic", "/centre/reports")).json();

    await runAdmin("erase-contact", "recorder@example.org");

    const response = await getAsCentre(api, "wwbic", `/centre/reports?after=${nextCursor}`);
    expect(response.json().reports).toMatchObject([{ serverId, ...ERASED }]);
  });

  it.each([1, 2])(
    "keeps the details erased when revision %d arrives afterwards",
    async (revision) => {
      const localId = randomUUID();
      await submitReport(api.server, { localId });
      await runAdmin("erase-contact", "recorder@example.org");

      await submitReport(api.server, { localId, revision });

      expect(await api.database.select().from(reports)).toMatchObject([{ revision, ...ERASED }]);
    },
  );
});

describe("export", () => {
  let outputPath;

  async function exportFiles(...options) {
    await runAdmin("export", "wwbic", "--output", outputPath, ...options);
    const files = unzipSync(await readFile(outputPath));
    return { files, rows: parse(Buffer.from(files["reports.csv"]), { columns: true, bom: true }) };
  }

  beforeEach(async () => {
    outputPath = join(await createTemporaryDirectory(), "wwbic.zip");
  });

  it("writes the spreadsheet and the photos that it names, for one centre", async () => {
    for (const position of [{}, { lat: 52.804, lon: -4.711 }]) {
      const serverId = await submitReport(api.server, { ...position, photoIds: ["a"] });
      await postPhotos(api.server, serverId, { a: await createJpeg() });
    }

    const { files, rows } = await exportFiles();

    const [{ jpeg }] = await api.database.select().from(reportPhotos);
    expect(Object.keys(files)).toEqual(["reports.csv", `photos/${rows[0].Photos}`]);
    expect(Buffer.from(files[`photos/${rows[0].Photos}`])).toEqual(jpeg);
  });

  it("includes both ends of the range, by the date in Wales", async () => {
    for (const time of ["06-30T22:59", "06-30T23:00", "07-02T22:59", "07-02T23:00"]) {
      await submitReport(api.server, { observedAt: `2027-${time}:00Z` });
    }

    const { rows } = await exportFiles("--from", "2027-07-01", "--to", "02/07/2027");

    expect(rows.map((row) => `${row.Date} ${row.Time}`).sort()).toEqual([
      "2027-07-01 00:00",
      "2027-07-02 23:59",
    ]);
  });

  it("does not overwrite an existing file", async () => {
    await writeFile(outputPath, "Earlier export");

    await expect(exportFiles()).rejects.toThrow("file already exists");
    expect(await readFile(outputPath, "utf8")).toBe("Earlier export");
  });

  it("refuses a reversed range", async () => {
    await expect(exportFiles("--from", "2027-07-02", "--to", "2027-07-01")).rejects.toThrow(
      "--from 2027-07-02 is after --to 2027-07-01",
    );
  });
});
