import { Argument, Option } from "commander";

import { CONTENT_DIRECTORY } from "../../content/directory/layout";
import { resolveUserPath } from "../argumentParsers";

export function createDirectoryArgument(): Argument {
  return new Argument("[directory]", "the content directory")
    .default(CONTENT_DIRECTORY, "content/")
    .argParser(resolveUserPath);
}

export function createDirectoryOption(): Option {
  return new Option("--directory <directory>", "the content directory")
    .default(CONTENT_DIRECTORY, "content/")
    .argParser(resolveUserPath);
}
