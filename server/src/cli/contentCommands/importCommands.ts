import { readFile } from "node:fs/promises";

import { Command, Option } from "commander";

import { readJsonFile } from "../../content/directory/textFiles";
import { updateContentDirectory } from "../../content/directory/updateContentDirectory";
import { importZones, type ZoneImportOptions } from "../../content/import/importZones";
import { readTideTable, type TideImportOptions } from "../../content/import/readTideTable";
import { COORDINATE_SYSTEMS } from "../../content/import/readZoneLayer";
import { replaceTideEvents } from "../../content/import/replaceTideEvents";
import { TIME_ZONES } from "../../content/import/tideTime";
import { describeError } from "../../describeError";
import { resolveUserPath } from "../argumentParsers";
import { printLocalChanges } from "./output";
import { createDirectoryOption } from "./paths";

async function runImport(
  filePath: string,
  directory: string,
  getReplacements: Parameters<typeof updateContentDirectory>[1],
): Promise<void> {
  try {
    printLocalChanges(directory, await updateContentDirectory(directory, getReplacements));
  } catch (error) {
    throw new Error(`Cannot import ${filePath}. ${describeError(error)}`, { cause: error });
  }
}

export function createImportZonesCommand(): Command {
  return new Command("import-zones")
    .description("add or update zones from a GeoJSON layer")
    .argument("<file>", "GeoJSON, as QGIS exports it", resolveUserPath)
    .option(
      "--id <zoneId>",
      "use the whole layer as this zone's outline, and ignore its attributes",
    )
    .addOption(
      new Option("--crs <system>", "the coordinate system, if the file names none").choices(
        COORDINATE_SYSTEMS,
      ),
    )
    .addOption(createDirectoryOption())
    .action((filePath: string, options: ZoneImportOptions & { directory: string }) =>
      runImport(filePath, options.directory, async ({ zones }) => ({
        zones: importZones(zones, await readJsonFile(filePath), options),
      })),
    );
}

export function createImportTidesCommand(): Command {
  return new Command("import-tides")
    .description("add or replace high and low waters from a CSV tide table")
    .argument("<file>", "CSV with the columns port, date, time, type and height", resolveUserPath)
    .option("--port <portId>", "the port, if the table has no port column")
    .addOption(
      new Option("--time-zone <zone>", "the zone of times for which the table gives none").choices(
        TIME_ZONES,
      ),
    )
    .option("--allow-gaps", "accept a table that skips some tides")
    .addOption(createDirectoryOption())
    .action((filePath: string, options: TideImportOptions & { directory: string }) =>
      runImport(filePath, options.directory, async ({ tidePorts, tideEvents }) => {
        const events = await readTideTable(await readFile(filePath), tidePorts, options);
        return { tideEvents: replaceTideEvents(tideEvents, events) };
      }),
    );
}
