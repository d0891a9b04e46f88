import { expect, it } from "vitest";

import { parseDateCell, parseDecimalCell } from "../../src/csv/cellValues";

it.each([
  "2027-09-01",
  "2027/9/1",
  "01/09/2027",
  "1.9.2027",
  "01-09-2027",
  "1 September 2027",
  "01-Sep-2027",
  "1 Sept 2027",
  "Sep 1, 2027",
  "01/09/2027 00:00",
  "2027-09-01T23:30:00",
  "2027-08-31T23:30:00Z",
  "2027-09-01T00:30+01:00",
])("reads the date %s as 1 September", (text) => {
  expect(parseDateCell(text)).toBe("2027-09-01");
});

it.each([
  "",
  "2027",
  "2027-09",
  "01/09/27",
  "09/13/2027",
  "2027-02-30",
  "2027-02-30T10:00:00Z",
  "46631",
  "2027-09-01/2027-09-30",
])("refuses the date %j", (text) => {
  expect(parseDateCell(text)).toBeUndefined();
});

it.each(["-5.25", "-5,25", "−5.25", "-5.25E+00"])("reads the number %s as -5.25", (text) => {
  expect(parseDecimalCell(text)).toBe(-5.25);
});

it.each(["", "five", "0x10", "1,234.5", "5 m"])("refuses the number %j", (text) => {
  expect(parseDecimalCell(text)).toBeUndefined();
});
