import { readFile } from "node:fs/promises";

import type { ImageCredit } from "@glannau/core/content/fields";
import { Command, Option } from "commander";

import { attachImage, type ImageTarget } from "../../content/editor/attachImage";
import { createEditorClient } from "../../content/editor/editorClient";
import { resolveUserPath } from "../argumentParsers";
import { printLocalChanges } from "./output";
import { createDirectoryOption } from "./paths";

const PANORAMA_VIEWS = ["now", "changed"] as const;

interface UploadOptions extends ImageCredit {
  directory: string;
}

interface PhotoOptions extends UploadOptions {
  species?: string;
  site?: string;
}

interface PanoramaOptions extends UploadOptions {
  scene: string;
  view: (typeof PANORAMA_VIEWS)[number];
}

function createUploadCommand(name: string): Command {
  return new Command(name)
    .argument("<file>", "a JPEG, PNG, WebP or TIFF image", resolveUserPath)
    .requiredOption("--credit <text>", "who made the image")
    .requiredOption("--licence <text>", 'such as "CC BY 4.0"')
    .addOption(createDirectoryOption());
}

async function uploadImage(
  filePath: string,
  target: ImageTarget,
  { directory, credit, licence }: UploadOptions,
): Promise<void> {
  const image = new Blob([await readFile(filePath)], { type: "application/octet-stream" });
  const upload = { image, target, credit: { credit: credit.trim(), licence: licence.trim() } };
  printLocalChanges(directory, await attachImage(createEditorClient(), directory, upload));
}

function getPhotoTarget({ species, site }: PhotoOptions): ImageTarget {
  if (species !== undefined) return { type: "species", id: species, field: "photos" };
  if (site !== undefined) return { type: "sites", id: site, field: "photos" };
  throw new Error("Expected --species <id> or --site <id>");
}

export function createUploadPhotoCommand(): Command {
  return createUploadCommand("upload-photo")
    .description("upload a photo and add it to a species or a site")
    .addOption(new Option("--species <id>", "the species that it shows").conflicts("site"))
    .option("--site <id>", "the site that it shows")
    .action((filePath: string, options: PhotoOptions) =>
      uploadImage(filePath, getPhotoTarget(options), options),
    );
}

export function createUploadPanoramaCommand(): Command {
  return createUploadCommand("upload-panorama")
    .description("upload a 2:1 equirectangular image as one view of a 360° scene")
    .requiredOption("--scene <id>", "the scene")
    .addOption(
      new Option("--view <view>", "the view to replace")
        .choices(PANORAMA_VIEWS)
        .makeOptionMandatory(),
    )
    .action((filePath: string, options: PanoramaOptions) =>
      uploadImage(
        filePath,
        { type: "scenes", id: options.scene, field: `${options.view}ImageUrl` },
        options,
      ),
    );
}
