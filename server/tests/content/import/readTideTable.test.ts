import { expect, it } from "vitest";

import { readTideTable } from "../../../src/content/import/readTideTable";
import { createContent, createTideEvent } from "../../support/contentFixtures";

const HEADER = "port,date,time,type,height";

function readTable(text, options = {}) {
  return readTideTable(Buffer.from(text), createContent().tidePorts, options);
}

it.each([
  ["--time-zone utc", `${HEADER}\nfishguard,2027-07-01,05:45,high,4.2`, { timeZone: "utc" }],
  ["--time-zone local", `${HEADER}\nfishguard,2027-07-01,06:45,high,4.2`, { timeZone: "local" }],
  ["BST after the time", `${HEADER}\nfishguard,2027-07-01,06:45 BST,high,4.2`, {}],
  ["a time zone column", `${HEADER},Time zone\nfishguard,2027-07-01,06:45,high,4.2,BST`, {}],
  [
    "GMT in the header",
    "Port,Date,Time (GMT),Type,Height (m)\nFishguard,1 July 2027,0545,HW,4.2",
    {},
  ],
  ["an ISO timestamp", "portId,time,type,heightM\nfishguard,2027-07-01T05:45:00.000Z,high,4.2", {}],
  ["a UTC offset", "port,time,type,height\nfishguard,2027-07-01 06:45+01:00,high,4.2", {}],
  [
    "a 12-hour clock",
    `${HEADER}\nfishguard,01/07/2027,5:45:00 AM,High water,4.20 m`,
    { timeZone: "utc" },
  ],
  ["Welsh names", `${HEADER}\nAbergwaun,2027-07-01,05:45Z,Penllanw,4.2`, {}],
  ["--port", "date,time,type,height\n2027-07-01,05:45 UTC,H,4.2", { port: "fishguard" }],
  [
    "a title, semicolons and a decimal comma",
    "\uFEFFTides\r\n\r\nPORT;DATE;TIME;TYPE;HEIGHT\r\nfishguard;01.07.2027;5:45;HIGH;4,2\r\n;;;;\r\n",
    { timeZone: "utc" },
  ],
])("reads a table with %s", async (_name, text, options) => {
  expect(await readTable(text, options)).toEqual([
    {
      id: "fishguard-202707010545",
      portId: "fishguard",
      time: "2027-07-01T05:45:00.000Z",
      type: "high",
      heightM: 4.2,
    },
  ]);
});

it("puts a local time just after midnight in summer on the previous UTC day", async () => {
  const events = await readTable(`${HEADER}\nfishguard,2027-07-01,00:30,high,4.2`, {
    timeZone: "local",
  });

  expect(events).toEqual([createTideEvent("2027-06-30T23:30Z")]);
});

it("does not guess the time zone", async () => {
  await expect(readTable(`${HEADER}\nfishguard,2027-07-01,05:45,high,4.2`)).rejects.toThrow(
    'Row 2: The time "05:45" could be UTC (GMT) or local time',
  );
});

it("refuses a --time-zone that contradicts the header", async () => {
  const text = "port,date,time (GMT),type,height\nfishguard,2027-07-01,05:45,high,4.2";

  await expect(readTable(text, { timeZone: "local" })).rejects.toThrow(
    "headed utc, but --time-zone is local",
  );
});

it.each([
  ["fishguard,2027-03-28,01:30,high,4.2", "The local time 01:30 does not exist on 2027-03-28"],
  ["fishguard,2027-10-31,01:30,high,4.2", "The local time 01:30 occurs twice on 2027-10-31"],
  [
    "fishguard,30/02/2027,05:45,high,4.2",
    'Expected a real date as yyyy-mm-dd or dd/mm/yyyy, received "30/02/2027"',
  ],
  ["fishguard,2027-07-01,25:10,high,4.2", 'Expected a time such as 06:45, received "25:10"'],
  [
    "fishguard,2027-07-01,05:45 CET,high,4.2",
    'Expected the time zone UTC, GMT or BST, received "CET"',
  ],
  ["fishguard,2027-07-01,05:45,slack,4.2", 'Expected the type high or low, received "slack"'],
  ["fishguard,2027-07-01,05:45,high,420", 'Expected a height from -5 to 20 metres, received "420"'],
  ["fishguard,2027-07-01,05:45,high,", 'Expected a height from -5 to 20 metres, received ""'],
  ["dover,2027-07-01,05:45,high,4.2", 'Unknown port "dover"'],
])("names the row and the cause for %s", async (row, expectedMessage) => {
  await expect(readTable(`${HEADER}\n${row}`, { timeZone: "local" })).rejects.toThrow(
    `Row 2: ${expectedMessage}`,
  );
});

it("refuses two rows for one tide", async () => {
  const text = `${HEADER}\nfishguard,2027-07-01,05:45Z,high,4.2\nfishguard,2027-07-01,06:45Z,high,4.2`;

  await expect(readTable(text)).rejects.toThrow(/Rows 2 and 3: .* too close to be separate tides/);
});

it("refuses a table whose dates are month first", async () => {
  const text = `${HEADER}\nfishguard,07/01/2027,22:00Z,high,4.2\nfishguard,07/02/2027,04:10Z,low,1.1`;

  await expect(readTable(text)).rejects.toThrow(
    /Rows 2 and 3: no tide between 2027-01-07.* Dates are read day first/,
  );
});

it("accepts a gap with --allow-gaps", async () => {
  const text = `${HEADER}\nfishguard,2027-07-01,05:45Z,high,4.2\nfishguard,2027-09-01,08:00Z,high,4.9`;

  expect(await readTable(text, { allowGaps: true })).toHaveLength(2);
});
