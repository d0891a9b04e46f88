import { gunzipSync } from "node:zlib";

import { parse } from "csv-parse/sync";
import { beforeEach, describe, expect, it } from "vitest";

import { reports } from "../../src/reports/tables";
import { createSpecies } from "../support/contentFixtures";
import { publishReportContent } from "../support/reportContent";
import { createReportRow, getAsCentre, getTestNow, submitReport } from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const api = setUpTestServer({ getNow: getTestNow });

function getExport(format, recordsCentreId = "wwbic") {
  return getAsCentre(api, recordsCentreId, `/centre/reports?format=${format}`);
}

function parseRows(csv) {
  return parse(csv, { columns: true, bom: true });
}

async function exportRows(format) {
  return parseRows((await getExport(format)).body);
}

beforeEach(async () => {
  await publishReportContent(api.database);
  await api.clearTables(reports);
});

describe("the spreadsheet export", () => {
  it("starts with a byte-order mark, so that Excel keeps Welsh letters", async () => {
    await submitReport(api.server, {
      speciesId: "chough",
      lat: 52.804,
      lon: -4.711,
      notes: "Llŷn",
    });

    const response = await getExport("csv", "cofnod");

    expect([...response.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parseRows(response.body)).toMatchObject([
      { "Welsh name": "Brân goesgoch", Notes: "Llŷn" },
    ]);
  });

  it("gives the date and time in Wales", async () => {
    await submitReport(api.server, { observedAt: "2027-06-30T23:30:00Z" });

    expect(await exportRows("csv")).toMatchObject([{ Date: "2027-07-01", Time: "00:30" }]);
  });

  it("keeps a sensitive report's detail", async () => {
    await submitReport(api.server, { lat: 51.7365, lon: -5.296, accuracyM: 65 });

    expect(await exportRows("csv")).toMatchObject([
      {
        "Grid reference": "SM725093",
        "Nearest place": "Skomer",
        Sensitive: "yes",
        "Recorder e-mail": "recorder@example.org",
      },
    ]);
  });

  it.each(['Two pups, one "white"\nOn the shingle', "One\ntwo"])(
    "keeps the notes %j in one record",
    async (notes) => {
      await submitReport(api.server, { notes });

      const { body } = await getExport("csv");

      expect(parse(body, { columns: true, record_delimiter: ["\r\n", "\n"] })).toMatchObject([
        { Notes: notes },
      ]);
    },
  );

  it.each(["=1+1", "+1", "-1", "@A1"])(
    "writes %s as text and the longitude as a number",
    async (text) => {
      await submitReport(api.server, { notes: text, contactName: text });

      expect(await exportRows("csv")).toMatchObject([
        { Notes: `'${text}`, "Recorder name": `'${text}`, Longitude: "-5.2505" },
      ]);
    },
  );

  it("streams every one of 1,001 reports, compressed", async () => {
    await api.database
      .insert(reports)
      .values(Array.from({ length: 1001 }, () => createReportRow()));
    const headers = { ...(await api.createCentreHeaders("wwbic")), "accept-encoding": "gzip" };

    const response = await api.server.inject({ url: "/centre/reports?format=csv", headers });

    const reportIds = parseRows(gunzipSync(response.rawPayload)).map((row) => row["Report ID"]);
    expect([reportIds.length, new Set(reportIds).size]).toEqual([1001, 1001]);
  });

  it("continues from X-Next-Cursor", async () => {
    await submitReport(api.server, { notes: "First" });
    const cursor = (await getExport("csv")).headers["x-next-cursor"];
    await submitReport(api.server, { notes: "Second" });

    expect(await exportRows(`csv&after=${cursor}`)).toMatchObject([{ Notes: "Second" }]);
  });
});

describe("the Darwin Core export", () => {
  it("has no byte-order mark", async () => {
    expect((await getExport("dwc")).rawPayload.toString("latin1")).toMatch(/^occurrenceID,/);
  });

  it("gives the NBN Atlas terms for an ordinary species", async () => {
    const serverId = await submitReport(api.server, {
      speciesId: "puffin",
      lat: 51.7365,
      lon: -5.296,
      accuracyM: 64.2,
      notes: "On the water",
    });

    expect(await exportRows("dwc")).toEqual([
      {
        occurrenceID: serverId,
        datasetName: "Glannau coastal sightings",
        institutionCode: "wwbic",
        license: "CC-BY",
        rightsHolder: "Test Recorder",
        basisOfRecord: "HumanObservation",
        occurrenceStatus: "present",
        identificationVerificationStatus: "Unconfirmed - Not reviewed",
        scientificName: "Fratercula arctica",
        vernacularName: "Puffin",
        taxonID: "NBNSYS0000000013",
        individualCount: "3",
        eventDate: "2027-07-05",
        eventTime: "10:41",
        gridReference: "SM725093",
        decimalLatitude: "51.7365",
        decimalLongitude: "-5.296",
        geodeticDatum: "WGS84",
        coordinateUncertaintyInMeters: "65",
        locality: "Skomer",
        recordedBy: "Test Recorder",
        occurrenceRemarks: "On the water",
        dataGeneralizations: "",
      },
    ]);
  });

  it.each([
    ["grey-seal", 8, "SM70"],
    ["otter", 8, "SM7209"],
    ["otter", 1400, "SM70"],
    ["unpublished-species", 8, "SM70"],
  ])(
    "generalises %s at ±%d m to %s, with no locality, time or notes",
    async (speciesId, accuracyM, gridReference) => {
      await submitReport(api.server, {
        speciesId,
        accuracyM,
        lat: 51.7365,
        lon: -5.296,
        notes: "In the cave",
      });

      expect(await exportRows("dwc")).toMatchObject([
        {
          gridReference,
          decimalLatitude: "",
          decimalLongitude: "",
          locality: "",
          eventTime: "",
          occurrenceRemarks: "",
        },
      ]);
    },
  );

  it("generalises a species that is limited to 10 km but not marked sensitive", async () => {
    const species = [createSpecies({ isSensitive: false, publicResolutionM: 10_000 })];
    await publishReportContent(api.database, { species });

    await submitReport(api.server, { speciesId: "puffin" });

    expect(await exportRows("dwc")).toMatchObject([{ gridReference: "SM70", decimalLatitude: "" }]);
  });

  it("keeps the name of a species that an editor has removed, at 10 km", async () => {
    await submitReport(api.server, { speciesId: "puffin" });

    await publishReportContent(api.database, { species: [] });

    expect(await exportRows("dwc")).toMatchObject([
      { scientificName: "Fratercula arctica", gridReference: "SM70" },
    ]);
  });

  it("has no e-mail address, even one typed as a name or a note", async () => {
    await submitReport(api.server, {
      speciesId: "puffin",
      contactName: "a@example.org",
      notes: "Ask b@example.org for more",
    });

    const { body } = await getExport("dwc");

    expect(body).toContain("Ask [address removed] for more");
    expect(body).not.toContain("example.org");
  });

  it("omits a report whose recorder was not sure of the species", async () => {
    await submitReport(api.server, { speciesId: undefined, notes: "Small grey wader" });

    expect(await exportRows("dwc")).toEqual([]);
  });
});
