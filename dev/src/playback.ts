import { SECOND_MS } from "@glannau/core/time/durations";
import { proxy } from "valtio";

import { device } from "./device";
import { getPaddlePosition } from "./skomerPaddle";

/** At 120 times real speed, one tick must stay under the 65 s lead of an approach warning. */
const TICK_MS = 400;

export const playback = proxy({ isPlaying: false, elapsedSeconds: 0, rate: 30 });

let timer: ReturnType<typeof setInterval> | undefined;

export function pausePlayback(): void {
  clearInterval(timer);
  if (playback.isPlaying && device.position) device.position = { ...device.position, speedMps: 0 };
  playback.isPlaying = false;
}

export function stopPlayback(): void {
  pausePlayback();
  playback.elapsedSeconds = 0;
}

function advancePlayback(): void {
  const position = getPaddlePosition(playback.elapsedSeconds);
  if (position === undefined) return stopPlayback();
  device.position = position;
  playback.elapsedSeconds += (playback.rate * TICK_MS) / SECOND_MS;
}

/** Moves the simulated phone along the Skomer paddle, from where it was paused. */
export function startPlayback(): void {
  playback.isPlaying = true;
  timer = setInterval(advancePlayback, TICK_MS);
  advancePlayback();
}
