import { cp, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { beforeEach, expect, it, vi } from "vitest";

import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import { createPredictTidesCommand } from "../../src/tides/predictTidesCommand";
import { createContent, createContentDirectory, createTideEvent } from "../support/contentFixtures";

const STATIONS_FILE = "sources/tide-stations.json";

function createPort(overrides = {}) {
  return {
    id: "fishguard",
    name: "Fishguard",
    county: "Pembrokeshire",
    lat: 52.01,
    lon: -4.98,
    stationId: "ticon/fishguard-fis-gbr-bodc",
    ...overrides,
  };
}

async function createDirectory({ tidePorts = [createPort()], tideEvents = [] } = {}) {
  const directory = await createContentDirectory(createContent({ tidePorts, tideEvents }));
  await cp(join("content", STATIONS_FILE), join(directory, STATIONS_FILE));
  return directory;
}

/** Runs the command for July 2027, unless `options` overrides that. */
function runCommand(directory, ...options) {
  return createPredictTidesCommand()
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parseAsync(["--directory", directory, "--from", "2027-07-01", "--months", "1", ...options], {
      from: "user",
    });
}

async function readEvents(directory) {
  return (await loadContentDirectory(directory)).tideEvents;
}

beforeEach(() => {
  vi.spyOn(console, "log").mockImplementation(() => {});
});

it("writes the tides of the requested month", async () => {
  const directory = await createDirectory();

  await runCommand(directory);

  const events = await readEvents(directory);
  expect([events.length, events[0].time, events.at(-1).time]).toEqual([
    119,
    "2027-07-01T04:17:00.000Z",
    "2027-07-31T17:31:00.000Z",
  ]);
});

it("changes nothing when it is run again", async () => {
  const directory = await createDirectory();
  await runCommand(directory);
  const firstEvents = await readEvents(directory);

  await runCommand(directory);

  expect(await readEvents(directory)).toEqual(firstEvents);
});

it("replaces an earlier prediction in the range", async () => {
  const event = createTideEvent("2027-07-10T12:00Z", { heightM: 9 });
  const directory = await createDirectory({ tideEvents: [event] });

  await runCommand(directory);

  expect(await readEvents(directory)).not.toContainEqual(event);
});

it("retains rows outside the range", async () => {
  const tideEvents = [createTideEvent("2027-06-10T12:00Z"), createTideEvent("2027-08-10T12:00Z")];
  const directory = await createDirectory({ tideEvents });

  await runCommand(directory);

  expect(await readEvents(directory)).toEqual(expect.arrayContaining(tideEvents));
});

it("removes rows before the range with --prune", async () => {
  const event = createTideEvent("2027-06-10T12:00Z");
  const directory = await createDirectory({ tideEvents: [event] });

  await runCommand(directory, "--prune");

  expect(await readEvents(directory)).not.toContainEqual(event);
});

it("retains the rows of a port that has no station", async () => {
  const event = createTideEvent("2027-07-10T12:00Z", { portId: "tenby" });
  const tidePorts = [
    createPort(),
    createPort({ id: "tenby", name: "Tenby", stationId: undefined }),
  ];
  const directory = await createDirectory({ tidePorts, tideEvents: [event] });

  await runCommand(directory);

  expect((await readEvents(directory)).filter(({ portId }) => portId === "tenby")).toEqual([event]);
});

it("names an unknown station and writes nothing", async () => {
  const tidePorts = [
    createPort(),
    createPort({ id: "tenby", name: "Tenby", stationId: "ticon/tenby" }),
  ];
  const directory = await createDirectory({ tidePorts });

  await expect(runCommand(directory)).rejects.toThrow('stationId "ticon/tenby" of port "tenby"');
  expect(await readEvents(directory)).toEqual([]);
});

it("names the field that a station lacks", async () => {
  const directory = await createDirectory();
  await writeFile(join(directory, STATIONS_FILE), '[{"id": "ticon/fishguard-fis-gbr-bodc"}]');

  await expect(runCommand(directory)).rejects.toThrow("mslAboveChartDatumM");
});

it.each([
  ["--from", "2027-02-30", "Expected a real date as YYYY-MM-DD"],
  ["--from", "01/07/2027", "Expected a real date as YYYY-MM-DD"],
  ["--months", "0", "Expected an integer from 1 to 60"],
  ["--months", "61", "Expected an integer from 1 to 60"],
  ["--months", "1.5", "Expected an integer from 1 to 60"],
])("rejects %s %s", async (option, value, message) => {
  await expect(runCommand(await createDirectory(), option, value)).rejects.toThrow(message);
});
