import type { Command } from "commander";

import { describeError } from "../describeError";

/** Runs `program` on the process's arguments. A failure prints its message and sets exit code 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(`error: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
