import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { transform } from "esbuild";

/** The page can reach no network address. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src blob: data:; connect-src blob:";

function readSource(specifier: string): Promise<string> {
  return readFile(createRequire(import.meta.url).resolve(specifier), "utf8");
}

/** Returns the viewer as one HTML document, with Pannellum, its licence and page.ts inlined. */
export async function buildViewerPage(): Promise<string> {
  const { code } = await transform(await readSource("./page.ts"), {
    loader: "ts",
    format: "iife",
    target: "es2018",
  });
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<link rel="icon" href="data:,">
<style>${await readSource("pannellum/build/pannellum.css")}${await readSource("./page.css")}</style>
</head>
<body>
<!-- Pannellum: ${await readSource("pannellum/COPYING")} -->
<script>${await readSource("pannellum/build/pannellum.js")}</script>
<script>${code}</script>
</body>
</html>`;
}
