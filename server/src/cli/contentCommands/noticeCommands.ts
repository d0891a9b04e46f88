import type { Notice } from "@glannau/core/content/notice";
import { SECOND_MS } from "@glannau/core/time/durations";
import {
  addDays,
  getLondonDate,
  getLondonInstant,
  getLondonTime,
} from "@glannau/core/time/londonTime";
import { Command } from "commander";

import { createEditorClient } from "../../content/editor/editorClient";
import { findMissingTranslations } from "../../content/validation/fieldChecks";
import { parseDate } from "../argumentParsers";
import { printWarning } from "./output";

interface NoticeOptions {
  titleEn: string;
  titleCy: string;
  bodyEn: string;
  bodyCy: string;
  zone?: string;
  until: Date;
}

/** Returns the last second of the day `text` in Wales. */
function parseEndOfDay(text: string): Date {
  return new Date(getLondonInstant(addDays(parseDate(text), 1), "00:00").getTime() - SECOND_MS);
}

function formatNotice({ id, expiresAt, zoneId, titleEn, titleCy, bodyEn, bodyCy }: Notice): string {
  const expiry = new Date(expiresAt);
  return [
    id,
    `  until: ${getLondonDate(expiry)} ${getLondonTime(expiry)}`,
    `  zone:  ${zoneId ?? "-"}`,
    `  en:    ${titleEn}: ${bodyEn}`,
    `  cy:    ${titleCy}: ${bodyCy}`,
  ].join("\n");
}

export function createPostNoticeCommand(): Command {
  return new Command("post-notice")
    .description("post a habitat notice to every phone, with no publish needed")
    .option("--title-en <text>", "the English title", "")
    .option("--title-cy <text>", "the Welsh title", "")
    .option("--body-en <text>", "the English text", "")
    .option("--body-cy <text>", "the Welsh text", "")
    .option("--zone <zoneId>", "a published zone that the notice opens")
    .requiredOption("--until <date>", "the last day on which it is shown", parseEndOfDay)
    .action(async ({ zone, until, ...text }: NoticeOptions) => {
      const notice = await createEditorClient().postNotice({
        ...text,
        zoneId: zone,
        expiresAt: until.toISOString(),
      });
      for (const { path, message } of findMissingTranslations(notice)) {
        printWarning(`${path.join(".")}: ${message}`);
      }
      console.log(`Posted ${formatNotice(notice)}`);
    });
}

export function createListNoticesCommand(): Command {
  return new Command("list-notices").description("list the current notices").action(async () => {
    const notices = await createEditorClient().listNotices();
    console.log(notices.map(formatNotice).join("\n") || "There are no current notices");
  });
}

export function createWithdrawNoticeCommand(): Command {
  return new Command("withdraw-notice")
    .description("remove a notice before it expires")
    .argument("<id>", "from list-notices")
    .action(async (noticeId: string) => {
      console.log(`Withdrew ${formatNotice(await createEditorClient().withdrawNotice(noticeId))}`);
    });
}
