import { beforeEach, expect, it, vi } from "vitest";

import { createPredictTidesCommand } from "../../src/cli/contentCommands/predictTidesCommand";
import { loadContentDirectory } from "../../src/content/loadContentDirectory";
import { createContent, createContentDirectory, createTideEvent } from "../support/contentFixtures";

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

function createDirectory({ tidePorts = [createPort()], tideEvents = [] } = {}) {
  return createContentDirectory(createContent({ tidePorts, tideEvents }));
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

it("writes the tides of the requested month to a directory that has no sources/", async () => {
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

it("reads --from day first, as the other commands do", async () => {
  const directory = await createDirectory();

  await runCommand(directory, "--from", "01/07/2027");

  expect((await readEvents(directory))[0].time).toBe("2027-07-01T04:17:00.000Z");
});

it.each([
  ["--from", "2027-02-30", "Expected a real date as yyyy-mm-dd or dd/mm/yyyy"],
  ["--from", "01/07/27", "Expected a real date as yyyy-mm-dd or dd/mm/yyyy"],
  ["--months", "0", "Expected an integer from 1 to 60"],
  ["--months", "61", "Expected an integer from 1 to 60"],
  ["--months", "1.5", "Expected an integer from 1 to 60"],
])("rejects %s %s", async (option, value, message) => {
  await expect(runCommand(await createDirectory(), option, value)).rejects.toThrow(message);
});
