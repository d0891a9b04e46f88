import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { Argument, Option } from "commander";

const DEFAULT_DIRECTORY = fileURLToPath(new URL("../../../../content", import.meta.url));

/** npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}

export function createDirectoryArgument(): Argument {
  return new Argument("[directory]", "the content directory")
    .default(DEFAULT_DIRECTORY, "content/")
    .argParser(resolveUserPath);
}

export function createDirectoryOption(): Option {
  return new Option("--directory <directory>", "the content directory")
    .default(DEFAULT_DIRECTORY, "content/")
    .argParser(resolveUserPath);
}
