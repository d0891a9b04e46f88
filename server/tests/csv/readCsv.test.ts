import { expect, it } from "vitest";

import { readCsvRows } from "../../src/csv/readCsv";

async function readRows(csv) {
  const rows = [];
  for await (const { rowNumber, getCell } of readCsvRows(Buffer.from(csv), [
    "placeName",
    ["height", "heightM"],
  ])) {
    rows.push({ rowNumber, placeName: getCell("placeName"), height: getCell("height", "heightM") });
  }
  return rows;
}

it.each([
  ["a clean file", "placeName,height\nLlŷn,2\n"],
  ["a byte-order mark before a quote", '\uFEFF"placeName","height"\n"Llŷn","2"'],
  ["semicolons", "placeName;height\nLlŷn;2"],
  ["tabs and an empty first column", "note\tplaceName\theight\n\tLlŷn\t2"],
  ["mixed line endings", "placeName,height\r\nLlŷn,2\n\r"],
  ["title rows", 'Heights; 2027, "final"\n\nplaceName,height\nLlŷn,2'],
  ["Excel's sep= line", "sep=;\nplaceName;height\nLlŷn;2"],
  ["empty rows", "placeName,height\n\n,\nLlŷn,2\n , \n"],
  ["other header spellings", "HEIGHT (m), Place name \n2, Llŷn "],
  ["trailing empty cells", "placeName,height\nLlŷn,2,,"],
  ["a repeated header", "placeName,height\nplaceName,height\nLlŷn,2"],
])("reads %s", async (_name, csv) => {
  expect(await readRows(csv)).toMatchObject([{ placeName: "Llŷn", height: "2" }]);
});

it("numbers rows as a spreadsheet does", async () => {
  const rows = await readRows('Title\n\nplaceName,height\n"Two\nlines",1\n\nLlŷn,2');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

it("keeps two-byte letters whole in a long file", async () => {
  const rows = await readRows(`placeName,height\n${"ŷŷŷŷ,2\n".repeat(10_000)}`);

  expect(rows.filter(({ placeName }) => placeName === "ŷŷŷŷ")).toHaveLength(10_000);
});

it.each([
  ["", "The file is empty"],
  ["Title\nplaceName;depth\nLlŷn;2", "Row 2: the header lacks these columns: height or heightM"],
  ["placeName,height,Height\nLlŷn,2,3", "Row 1: the header has more than one height column"],
  ["placeName,height\nLlŷn,2,5", "Row 2: 3 cells, but the header has 2"],
  ['placeName,height\nDale,1\n"Llŷn,2\nTenby,3', "Row 3: Quote Not Closed"],
  [Buffer.from("placeName,height\nMôn,2", "latin1"), "The file is not UTF-8 text"],
])("refuses %j with the message %j", async (csv, expectedMessage) => {
  await expect(readRows(csv)).rejects.toThrow(expectedMessage);
});
