import { beforeEach, describe, expect, it } from "vitest";

import { centreRecords } from "../../src/records/tables";
import { publishReportContent } from "../support/reportContent";
import { getTestNow } from "../support/reportFixtures";
import { setUpTestServer } from "../support/testServer";

const HEADER = "occurrenceID,scientificName,eventDate,individualCount,gridReference";
const POINT_HEADER = "occurrenceID,scientificName,eventDate,decimalLatitude,decimalLongitude";
const PUFFIN_ROW = "1,Fratercula arctica,2027-06-01,12,SM725093";
const PUFFIN_RECORD = {
  gridReference: "SM7209",
  observedOn: "2027-06-01",
  count: 12,
  recordsCentreId: "wwbic",
};

const api = setUpTestServer({ getNow: getTestNow });

async function uploadCsv(lines, recordsCentreId = "wwbic") {
  const headers = {
    ...(await api.createCentreHeaders(recordsCentreId)),
    "content-type": "text/csv",
  };
  return api.server.inject({
    method: "POST",
    url: "/centre/records",
    headers,
    payload: lines.join("\n"),
  });
}

async function getRecords(speciesId, lat = 51.74, lon = -5.3) {
  return (await api.server.inject(`/records?speciesId=${speciesId}&lat=${lat}&lon=${lon}`)).json()
    .records;
}

beforeEach(async () => {
  await publishReportContent(api.database);
  await api.clearTables(centreRecords);
});

describe("POST /centre/records", () => {
  it("counts the records and lists the names that the guide lacks", async () => {
    const response = await uploadCsv([
      HEADER,
      PUFFIN_ROW,
      "2,Pinguinus impennis,1840-07-01,1,SM70",
    ]);

    expect(response.json()).toEqual({ recordCount: 2, unmatchedNames: ["pinguinus impennis"] });
  });

  it("reads a file with a byte-order mark, a title, semicolons, CRLF, empty rows and British dates", async () => {
    await uploadCsv([
      "\uFEFFJune records\r",
      "OCCURRENCEID;Scientific Name;eventdate;individual_count;GridReference\r",
      ";;;;\r",
      "1;FRATERCULA ARCTICA;01/06/2027;12;sm 725 093\r",
      "",
    ]);

    expect(await getRecords("puffin")).toEqual([PUFFIN_RECORD]);
  });

  it.each([
    ["", "SM7209"],
    ["5000", "SM70"],
    ['"10,000"', "SM70"],
  ])("reads coordinates with the uncertainty %j as %s", async (uncertainty, gridReference) => {
    await uploadCsv([
      `${POINT_HEADER},coordinateUncertaintyInMeters`,
      `1,Fratercula arctica,2027-06-01,51.7365,-5.2960,${uncertainty}`,
    ]);

    expect(await getRecords("puffin")).toEqual([{ ...PUFFIN_RECORD, gridReference, count: null }]);
  });

  it.each(["1200", '"1,200"', "1200.0"])("reads the count %s as 1200", async (count) => {
    await uploadCsv([HEADER, `1,Fratercula arctica,2027-06-01,${count},SM725093`]);

    expect(await getRecords("puffin")).toMatchObject([{ count: 1200 }]);
  });

  it("updates a record that is uploaded again", async () => {
    await uploadCsv([HEADER, "1,Fratercula arctica,2027-05-01,3,SM70"]);

    await uploadCsv([HEADER, PUFFIN_ROW]);

    expect(await getRecords("puffin")).toEqual([PUFFIN_RECORD]);
  });

  it("hides a record that is uploaded again as absent", async () => {
    await uploadCsv([HEADER, PUFFIN_ROW]);

    await uploadCsv([`${HEADER},occurrenceStatus`, `${PUFFIN_ROW},Absent`]);

    expect(await getRecords("puffin")).toEqual([]);
  });

  it("does not overwrite another centre's record with the same occurrenceID", async () => {
    await uploadCsv([HEADER, PUFFIN_ROW]);

    await uploadCsv([HEADER, "1,Fratercula arctica,2027-06-02,5,SH173263"], "cofnod");

    expect(await getRecords("puffin")).toEqual([PUFFIN_RECORD]);
  });

  it("stores nothing when the last of 1,500 rows is invalid", async () => {
    const rows = Array.from(
      { length: 1499 },
      (_, index) => `${index},Lutra lutra,2027-06-01,1,SM70`,
    );

    const response = await uploadCsv([HEADER, ...rows, "last,Lutra lutra,soon,1,SM70"]);

    expect([response.statusCode, response.json().code]).toEqual([422, "csvInvalid"]);
    expect(await api.database.$count(centreRecords)).toBe(0);
  });

  it.each([
    [",Lutra lutra,2027-06-01,1,SM70", 'Row 3: occurrenceID is ""'],
    [
      "1,Lutra lutra,2027-06-01,1,SM70",
      'Row 3: occurrenceID is "1"; expected a unique id, but row 2',
    ],
    ["2,Lutra lutra,06/13/2027,1,SM70", 'Row 3: eventDate is "06/13/2027"'],
    ["2,Lutra lutra,2027-07-11,1,SM70", "expected a date no later than 2027-07-10"],
    ["2,Lutra lutra,2027-06-01,10+,SM70", 'Row 3: individualCount is "10+"'],
    ["2,Lutra lutra,2027-06-01,1.000,SM70", 'Row 3: individualCount is "1.000"'],
    ["2,Lutra lutra,2027-06-01,1,SM725", 'Row 3: gridReference is "SM725"'],
  ])("refuses the row %s", async (row, expectedMessage) => {
    expect((await uploadCsv([HEADER, PUFFIN_ROW, row])).json().message).toContain(expectedMessage);
  });

  it("refuses swapped latitude and longitude", async () => {
    const response = await uploadCsv([POINT_HEADER, "1,Lutra lutra,2027-06-01,-5.296,51.7365"]);

    expect(response.json().message).toContain('Row 2: decimalLatitude is "-5.296"');
  });

  it("names the expected Content-Type when it receives curl's default", async () => {
    const headers = {
      ...(await api.createCentreHeaders("wwbic")),
      "content-type": "application/x-www-form-urlencoded",
    };

    const response = await api.server.inject({
      method: "POST",
      url: "/centre/records",
      headers,
      payload: HEADER,
    });

    expect(response.json()).toEqual({
      code: "unsupportedMediaType",
      message: "Expected Content-Type text/csv",
    });
  });

  it("refuses a file over 50 MB from its Content-Length", async () => {
    const headers = {
      ...(await api.createCentreHeaders("wwbic")),
      "content-type": "text/csv",
      "content-length": "60000000",
    };

    const response = await api.server.inject({
      method: "POST",
      url: "/centre/records",
      headers,
      payload: HEADER,
    });

    expect(response.json().message).toBe("The body exceeds the limit of 50 MB");
  });
});

describe("GET /records", () => {
  it("gives only the 10 km square of a seal whose locality names its cave", async () => {
    await uploadCsv([
      `${HEADER},locality,recordedBy`,
      "1,Halichoerus grypus,2027-06-01,12,SM72510934,Seal Hole cave,Test Recorder",
    ]);

    expect(await getRecords("grey-seal")).toEqual([
      { gridReference: "SM70", observedOn: "2027-06-01", count: 12, recordsCentreId: "wwbic" },
    ]);
  });

  it("answers alike from everywhere, whichever corner of the 10 km square each seal is in", async () => {
    async function getResponses(firstReference, secondReference) {
      await uploadCsv([
        HEADER,
        `1,Halichoerus grypus,2027-06-01,1,${firstReference}`,
        `2,Halichoerus grypus,2027-06-01,2,${secondReference}`,
      ]);
      const longitudes = [-5.6, -5.5, -5.4, -5.3, -5.2, -5.1, -5, -4.9];
      return Promise.all(longitudes.map((lon) => getRecords("grey-seal", 51.7, lon)));
    }

    const responses = await getResponses("SM700000", "SM799099");

    expect(responses.map((records) => records.length)).toEqual([0, 0, 2, 2, 2, 2, 0, 0]);
    expect(await getResponses("SM799099", "SM700000")).toEqual(responses);
  });

  it("gives a tetrad as its 10 km square, not a finer one", async () => {
    await uploadCsv([HEADER, "1,Fratercula arctica,2027-06-01,12,SM70J"]);

    expect(await getRecords("puffin")).toMatchObject([{ gridReference: "SM70" }]);
  });

  it("gives 10 km squares for a species that is no longer published", async () => {
    await uploadCsv([HEADER, PUFFIN_ROW]);

    await publishReportContent(api.database, { species: [] });

    expect(await getRecords("puffin")).toMatchObject([{ gridReference: "SM70" }]);
  });

  it("gives the newest 20 records across neighbouring squares", async () => {
    const days = Array.from({ length: 30 }, (_, index) => index + 1);
    await uploadCsv([
      HEADER,
      ...days.map(
        (day) => `${day},Fratercula arctica,${day}/6/2027,${day},${day % 2 ? "SM70" : "SM81"}`,
      ),
    ]);

    const counts = (await getRecords("puffin")).map(({ count }) => count);

    expect(counts).toEqual(days.slice(10).reverse());
  });

  it("gives no records for a point off the national grid", async () => {
    await uploadCsv([HEADER, PUFFIN_ROW]);

    expect(await getRecords("puffin", 40.7, -74)).toEqual([]);
  });

  it("refuses a latitude that is not a number", async () => {
    const response = await api.server.inject("/records?speciesId=puffin&lat=north&lon=-5");

    expect([response.statusCode, Object.keys(response.json().fields)]).toEqual([422, ["lat"]]);
  });
});
