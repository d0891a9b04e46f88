import { describeError } from "../database/describeError";
import { createContentProgram } from "./contentProgram";

try {
  await createContentProgram().parseAsync();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
