import { Command } from "commander";

import {
  createImportTidesCommand,
  createImportZonesCommand,
} from "./contentCommands/importCommands";
import {
  createUploadPanoramaCommand,
  createUploadPhotoCommand,
} from "./contentCommands/mediaCommands";
import {
  createListNoticesCommand,
  createPostNoticeCommand,
  createWithdrawNoticeCommand,
} from "./contentCommands/noticeCommands";
import { createPredictTidesCommand } from "./contentCommands/predictTidesCommand";
import {
  createPublishCommand,
  createPullCommand,
  createValidateCommand,
} from "./contentCommands/publishCommands";

export function createContentProgram(): Command {
  return new Command("content")
    .description("Editor commands. Those that use the server read API_URL and EDITOR_TOKEN.")
    .addCommand(createPullCommand())
    .addCommand(createValidateCommand())
    .addCommand(createPublishCommand())
    .addCommand(createImportZonesCommand())
    .addCommand(createImportTidesCommand())
    .addCommand(createPredictTidesCommand())
    .addCommand(createUploadPhotoCommand())
    .addCommand(createUploadPanoramaCommand())
    .addCommand(createPostNoticeCommand())
    .addCommand(createListNoticesCommand())
    .addCommand(createWithdrawNoticeCommand());
}
