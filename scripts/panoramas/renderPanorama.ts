import { Canvas } from "./canvas";
import { drawLandscape } from "./landscape/drawLandscape";
import { createFence } from "./objects/fence";
import { createSprite } from "./objects/sprites";
import { createVegetation } from "./objects/vegetation";
import type { SceneDesign, VersionDesign } from "./scenes/sceneDesign";
import type { Terrain } from "./terrain/terrain";

export async function renderPanorama(
  design: SceneDesign,
  version: VersionDesign,
  terrain: Terrain,
  widthPx: number,
): Promise<Canvas> {
  const canvas = new Canvas(widthPx, terrain.eye);
  drawLandscape(canvas, terrain, version, design.cloudSeed);

  const placements = [...design.sprites, ...version.sprites];
  const objects = [
    ...createVegetation(canvas, terrain, version),
    ...createFence(canvas, terrain, version.fencePosts ?? []),
    ...(await Promise.all(placements.map((placement) => createSprite(canvas, terrain, placement)))),
  ];
  objects.sort((first, second) => second.distanceM - first.distanceM);
  for (const object of objects) object.draw();
  return canvas;
}
