// Checks the exported phone bundles: their sizes, and that they hold no development code.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const BUILD_DIRECTORY = "mobile/dist";
const MAX_BYTECODE_MB = 8;
const MAX_ASSETS_MB = 30;
const BYTES_PER_MB = 1_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|mobile\/tests)\/|\/node_modules\/(leaflet|react-native-web)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(BUILD_DIRECTORY, fileName), "utf8")) as Value;
}

function getTotalSizeMb(fileNames: string[]): number {
  const sizes = [...new Set(fileNames)].map(
    (fileName) => statSync(path.join(BUILD_DIRECTORY, fileName)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

function verifyPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const bytecodeMb = getTotalSizeMb([bundle]);
  const assetsMb = getTotalSizeMb(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB`,
  );
  if (bytecodeMb > MAX_BYTECODE_MB)
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  if (assetsMb > MAX_ASSETS_MB)
    throw new Error(`The ${platform} assets exceed ${MAX_ASSETS_MB} MB`);

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes("/mobile/index.ts"))
    throw new Error(`The ${platform} bundle lacks /mobile/index.ts`);
  const developmentSource = sources.find((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSource) throw new Error(`The ${platform} bundle contains ${developmentSource}`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>("metadata.json");
for (const platform of ["ios", "android"]) verifyPlatform(platform, fileMetadata[platform]);
