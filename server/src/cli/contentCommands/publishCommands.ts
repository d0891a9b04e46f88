import { CONTENT_TYPES } from "@glannau/core/content/content";
import { Command, Option } from "commander";

import { createEditorClient } from "../../content/editor/editorClient";
import { publishDirectory, type PublishOptions } from "../../content/editor/publishDirectory";
import {
  CONFLICT_SIDES,
  pullDirectory,
  type PullOptions,
} from "../../content/editor/pullDirectory";
import { loadContentDirectory } from "../../content/loadContentDirectory";
import { printChanges, printWarning } from "./output";
import { createDirectoryArgument } from "./paths";

export function createPullCommand(): Command {
  return new Command("pull")
    .description("write the published content to a directory, keeping its unpublished edits")
    .addArgument(createDirectoryArgument())
    .addOption(
      new Option("--prefer <side>", "the version to keep where both sides changed an item").choices(
        CONFLICT_SIDES,
      ),
    )
    .action(async (directory: string, options: PullOptions) => {
      const { changes, unpublishedCount } = await pullDirectory(
        createEditorClient(),
        directory,
        options,
      );
      printChanges(changes);
      console.log(`Pulled to ${directory} (unpublished edits kept: ${unpublishedCount})`);
    });
}

export function createValidateCommand(): Command {
  return new Command("validate")
    .description("check a directory, without the server")
    .addArgument(createDirectoryArgument())
    .action(async (directory: string) => {
      const content = await loadContentDirectory(directory, printWarning);
      const itemCount = CONTENT_TYPES.reduce((sum, type) => sum + content[type].length, 0);
      if (itemCount === 0) throw new Error(`${directory} holds no content files`);
      console.log(`${directory} is valid (items: ${itemCount})`);
    });
}

export function createPublishCommand(): Command {
  return new Command("publish")
    .description("make the published content equal to a directory, all or nothing")
    .addArgument(createDirectoryArgument())
    .option("--dry-run", "list the additions, changes and removals, and publish nothing")
    .option("--confirm-removals", "remove the published items that the directory lacks")
    .option("--overwrite", "publish even if that undoes changes made since the last pull")
    .action(async (directory: string, options: PublishOptions) => {
      const { updatedAt, changes } = await publishDirectory(createEditorClient(), directory, {
        ...options,
        onWarning: printWarning,
      });
      printChanges(changes);
      if (options.dryRun) console.log("Dry run: nothing was published");
      else if (changes.length === 0) console.log("The server already has this content");
      else console.log(`Published at ${updatedAt}`);
    });
}
