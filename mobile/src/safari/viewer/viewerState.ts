import type { ViewerEvent, ViewingAngle } from "./messages";

const INITIAL_PITCH_DEG = -20;
const INITIAL_FIELD_OF_VIEW_DEG = 54;
/** A page that keeps losing its process or its WebGL context would otherwise restart for ever. */
const MAX_RESTART_COUNT = 2;

export type ViewerFailure = "noWebGl" | "invalidImage" | "downloadFailed" | "stopped";

export interface ViewerState {
  /** Mirrors the page, so that a restarted page resumes at the same angle. */
  angle: ViewingAngle;
  restartCount: number;
  isPageReady: boolean;
  shownImageUrl?: string;
  failure?: ViewerFailure;
}

export type ViewerAction =
  | ViewerEvent
  | { type: "processTerminated" }
  | { type: "failed"; failure: ViewerFailure }
  | { type: "retried" };

export function createViewerState(yawDeg: number): ViewerState {
  return {
    angle: { yawDeg, pitchDeg: INITIAL_PITCH_DEG, fieldOfViewDeg: INITIAL_FIELD_OF_VIEW_DEG },
    restartCount: 0,
    isPageReady: false,
  };
}

export function reduceViewerState(state: ViewerState, action: ViewerAction): ViewerState {
  const { angle, restartCount } = state;
  switch (action.type) {
    case "ready":
      return { ...state, isPageReady: true };
    case "shown":
      return { ...state, shownImageUrl: action.imageUrl };
    case "angleChanged":
      return { ...state, angle: action.angle };
    case "failed":
      return { ...state, failure: action.failure };
    case "contextLost":
    case "processTerminated":
      if (restartCount >= MAX_RESTART_COUNT) return { ...state, failure: "stopped" };
      return { angle, restartCount: restartCount + 1, isPageReady: false };
    case "retried":
      return { angle, restartCount: 0, isPageReady: false };
  }
}
