import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** Reads UTF-8 text, without any byte-order mark and with LF line endings. */
export async function readTextFile(filePath: string): Promise<string> {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath));
  return text.replaceAll("\r\n", "\n");
}

/** Reads JSON. A syntax error gives its line number, where Node 20 gives a character offset. */
export async function readJsonFile(filePath: string): Promise<unknown> {
  const text = await readTextFile(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    const reason = error.message
      .replace(/\s+/g, " ")
      .replace(
        /at position (\d+).*/,
        (_match, offset) => `on line ${text.slice(0, Number(offset)).split("\n").length}`,
      );
    throw new Error(`Invalid JSON: ${reason}`, { cause: error });
  }
}

export async function writeTextFile(filePath: string, text: string): Promise<void> {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, text);
}
