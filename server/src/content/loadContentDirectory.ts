import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { type Content, CONTENT_TYPES, contentSchemas } from "@glannau/core/content/content";

export async function loadContentDirectory(directory: string): Promise<Content> {
  const content: Record<string, unknown[]> = {};
  for (const type of CONTENT_TYPES) {
    const typePath = path.join(
      directory,
      type.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    );
    const items: unknown[] = existsSync(`${typePath}.json`)
      ? JSON.parse(await readFile(`${typePath}.json`, "utf8"))
      : [];
    for (const name of existsSync(typePath) ? (await readdir(typePath)).sort() : []) {
      if (!name.endsWith("json")) continue;
      const filePath = path.join(typePath, name);
      let item = JSON.parse(await readFile(filePath, "utf8"));
      if (name.endsWith(".geojson"))
        item = { ...item.properties, [type === "routes" ? "line" : "polygon"]: item.geometry };
      if (type === "codes") {
        item.bodyEn = await readFile(filePath.replace(/json$/, "en.md"), "utf8");
        item.bodyCy = await readFile(filePath.replace(/json$/, "cy.md"), "utf8");
      }
      const result = contentSchemas[type].safeParse(item);
      if (!result.success) throw new Error(`${filePath}: ${result.error.message}`);
      items.push(result.data);
    }
    content[type] = items;
  }
  return content as Content;
}
