import { resolve } from "node:path";

import { InvalidArgumentError } from "commander";
import { z } from "zod";

import { parseDateCell } from "../csv/cellValues";

/**
 * Returns a commander parser that applies `schema`, and names `expectation` if the text fails it.
 */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  expectation: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expectation}.`);
    return result.data;
  };
}

export const parseDate = createArgumentParser(
  z.preprocess(parseDateCell, z.string()),
  "a real date as yyyy-mm-dd or dd/mm/yyyy",
);

/** npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}
