import type { Scene } from "@glannau/core/content/safari";
import { strFromU8, unzipSync } from "fflate";

import { readMediaBase64 } from "@/content/mediaFiles";
import { getServices } from "@/services/services";

import { bundledPanoramas } from "../generated/panoramas";

export const SCENE_VERSIONS = ["now", "changed"] as const;

export type SceneVersion = (typeof SCENE_VERSIONS)[number];

export function getImageUrl(scene: Scene, version: SceneVersion): string {
  return scene[`${version}ImageUrl`];
}

/** Bundled panoramas are illustrations, and face north at their centre. An editor's need be neither. */
export function isBundledPanorama(imageUrl: string): boolean {
  return imageUrl.startsWith("bundled:");
}

/** Rejects with `ApiError` if an editor's panorama must be downloaded and cannot be. */
export async function readPanoramaBase64(imageUrl: string): Promise<string> {
  if (!isBundledPanorama(imageUrl)) return readMediaBase64(imageUrl);

  const panorama = bundledPanoramas.get(imageUrl);
  if (panorama === undefined) throw new Error(`This release has no panorama "${imageUrl}"`);
  const [imageBytes] = Object.values(
    unzipSync(await getServices().files.readAsset(panorama.archive)),
  );
  const isLatin1 = true;
  return btoa(strFromU8(imageBytes, isLatin1));
}
