import { contentIdSchema } from "@glannau/core/content/fields";
import { contactEmailSchema } from "@glannau/core/reports/report";
import {
  addDays,
  getLondonDate,
  getLondonInstant,
  type LocalDate,
} from "@glannau/core/time/londonTime";
import { Command } from "commander";
import { z } from "zod";

import { createToken, listTokens, revokeToken, type TokenRow } from "../auth/tokens";
import { exportZip } from "../centres/exportZip";
import { assignFeedPositions } from "../centres/feed";
import { getPublishedContent } from "../content/publishedContent";
import type { Database } from "../database/database";
import { eraseContactDetails } from "../reports/eraseContactDetails";
import { createArgumentParser, parseDate, resolveUserPath } from "./argumentParsers";

const COLUMN_WIDTH = 11;

/** Runs a command's `action` on the database, and prints the text that it returns. */
type ActionRunner = (action: (database: Database) => Promise<string>) => Promise<void>;

interface ExportOptions {
  from?: LocalDate;
  to?: LocalDate;
  output: string;
}

const parseCentreId = createArgumentParser(contentIdSchema, "a centre id, such as wwbic");
const parseTokenId = createArgumentParser(
  z.coerce.number().pipe(z.int32()),
  "an id from list-tokens",
);
const parseEmail = createArgumentParser(contactEmailSchema, "an e-mail address");

/** Catches a mistyped id. Before the first publish there is no list to check against. */
async function assertCentreExists(database: Database, recordsCentreId: string): Promise<void> {
  const centreIds = (await getPublishedContent(database)).recordsCentres.map(({ id }) => id);
  if (centreIds.length > 0 && !centreIds.includes(recordsCentreId)) {
    throw new Error(`Unknown centre ${recordsCentreId}. Expected one of: ${centreIds.join(", ")}`);
  }
}

function formatTokens(tokens: TokenRow[]): string {
  const rows = tokens.map(({ id, role, recordsCentreId, createdAt, revokedAt, label }) => [
    String(id),
    role,
    recordsCentreId ?? "-",
    getLondonDate(createdAt),
    revokedAt ? getLondonDate(revokedAt) : "-",
    label,
  ]);
  return [["ID", "ROLE", "CENTRE", "CREATED", "REVOKED", "LABEL"], ...rows]
    .map((cells) =>
      cells
        .map((cell) => cell.padEnd(COLUMN_WIDTH))
        .join(" ")
        .trimEnd(),
    )
    .join("\n");
}

async function exportReports(
  database: Database,
  recordsCentreId: string,
  { from, to, output: outputPath }: ExportOptions,
): Promise<string> {
  if (from && to && from > to) throw new Error(`--from ${from} is after --to ${to}`);
  await assertCentreExists(database, recordsCentreId);

  const filter = {
    recordsCentreId,
    afterPosition: 0,
    lastPosition: await assignFeedPositions(database, recordsCentreId, new Date()),
    observedFrom: from ? getLondonInstant(from, "00:00") : undefined,
    observedBefore: to ? getLondonInstant(addDays(to, 1), "00:00") : undefined,
  };
  const { reportCount, photoCount } = await exportZip(database, filter, outputPath);
  return `Wrote ${outputPath} (reports: ${reportCount}, photos: ${photoCount})`;
}

export function createAdminProgram(runAction: ActionRunner): Command {
  const program = new Command("admin").description("Operator commands, run on DATABASE_URL");

  const createTokenCommand = program.command("create-token").description("print a new token");
  createTokenCommand
    .command("editor")
    .description("a token that publishes content, media and notices")
    .option("--label <text>", "who holds it")
    .action(({ label }: { label?: string }) =>
      runAction((database) => createToken(database, { role: "editor", label })),
    );
  createTokenCommand
    .command("centre")
    .description("a token that reads one centre's reports and uploads its records")
    .argument("<centreId>", "such as wwbic", parseCentreId)
    .option("--label <text>", "who holds it")
    .action((recordsCentreId: string, { label }: { label?: string }) =>
      runAction(async (database) => {
        await assertCentreExists(database, recordsCentreId);
        return createToken(database, { role: "centre", recordsCentreId, label });
      }),
    );

  program
    .command("list-tokens")
    .description("list every token, without its secret")
    .action(() => runAction(async (database) => formatTokens(await listTokens(database))));

  program
    .command("revoke-token")
    .description("disable a token at once, on every instance")
    .argument("<id>", "from list-tokens", parseTokenId)
    .action((tokenId: number) =>
      runAction(async (database) => {
        if (!(await revokeToken(database, tokenId))) {
          throw new Error(`No token has the id ${tokenId}`);
        }
        return `Revoked token ${tokenId}`;
      }),
    );

  program
    .command("erase-contact")
    .description("erase a person's name and e-mail address from all their reports")
    .argument("<email>", "the address that the reports were sent with", parseEmail)
    .action((email: string) =>
      runAction(
        async (database) =>
          `Erased the contact details (reports: ${await eraseContactDetails(database, email)})`,
      ),
    );

  program
    .command("export")
    .description("write one ZIP file of a centre's spreadsheet and photos")
    .argument("<centreId>", "such as wwbic", parseCentreId)
    .option("--from <date>", "the first day of observation", parseDate)
    .option("--to <date>", "the last day of observation", parseDate)
    .requiredOption("--output <file>", "the ZIP file to create", resolveUserPath)
    .action((recordsCentreId: string, options: ExportOptions) =>
      runAction((database) => exportReports(database, recordsCentreId, options)),
    );

  return program;
}
