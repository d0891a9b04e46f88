import { createContentProgram } from "./contentProgram";
import { runProgram } from "./runProgram";

await runProgram(createContentProgram());
