import type { Canvas } from "../canvas";
import { parseColor } from "../color";
import { addHeight, addVectors, type Point } from "../math";
import { getGround, type Terrain } from "../terrain/terrain";
import { drawLine, drawShadow } from "./brush";
import type { SceneObject } from "./sceneObject";

const POST_HEIGHT_M = 0.95;
const WIRE_HEIGHTS_M = [0.25, 0.45, 0.65, 0.85];
const MAX_WIRE_DISTANCE_M = 18;
const POST = parseColor("#75644F");
const POST_HIGHLIGHT = parseColor("#BBA683");
const WIRE = parseColor("#C3CAC2");

/** Returns a post at each of `points`, with wires to the next. */
export function createFence(canvas: Canvas, terrain: Terrain, points: Point[]): SceneObject[] {
  const posts = points.map((point) => getGround(terrain, point));
  return posts.map((post, index) => ({
    // The wires reach towards the viewer, and must be drawn after the grass behind them.
    distanceM: Math.min(post.distanceM, posts.at(index + 1)?.distanceM ?? Infinity),
    draw() {
      const nextPost = posts.at(index + 1) ?? post;
      const highlight = addVectors(post, terrain.sunDirection, 0.02);
      drawShadow(canvas, post, 0.2, 0.35);
      drawLine(canvas, post, addHeight(post, POST_HEIGHT_M), 0.045, POST);
      drawLine(canvas, highlight, addHeight(highlight, POST_HEIGHT_M), 0.026, POST_HIGHLIGHT);
      if (post.distanceM > MAX_WIRE_DISTANCE_M) return;
      for (const heightM of WIRE_HEIGHTS_M) {
        drawLine(canvas, addHeight(post, heightM), addHeight(nextPost, heightM), 0.004, WIRE);
      }
    },
  }));
}
