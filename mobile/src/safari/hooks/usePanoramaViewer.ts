import { SECOND_MS } from "@glannau/core/time/durations";
import { type Dispatch, useEffect, useEffectEvent, useReducer } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { logFailure } from "@/logging/logFailure";
import { ApiError } from "@/network/apiClient";

import type { ViewerCommand } from "../viewer/messages";
import { readPanoramaBase64 } from "../viewer/panoramaImages";
import {
  createViewerState,
  reduceViewerState,
  type ViewerAction,
  type ViewerState,
} from "../viewer/viewerState";

const PAGE_START_TIMEOUT_MS = 20 * SECOND_MS;
const FADE_DURATION_MS = 500;

/** Sends the panorama at `imageUrl` to the viewer page each time that the URL changes or the page starts. */
export function usePanoramaViewer(
  imageUrl: string,
  initialYawDeg: number,
  sendCommand: (command: ViewerCommand) => void,
): [ViewerState, Dispatch<ViewerAction>] {
  const [state, dispatch] = useReducer(reduceViewerState, initialYawDeg, createViewerState);
  const durationMs = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const { isPageReady, failure } = state;

  const sendPanorama = useEffectEvent((imageBase64: string) =>
    sendCommand({
      type: "showPanorama",
      imageUrl,
      imageBase64,
      initialAngle: state.angle,
      durationMs,
    }),
  );

  useEffect(() => {
    if (isPageReady || failure) return;
    const timer = setTimeout(
      () => dispatch({ type: "failed", failure: "stopped" }),
      PAGE_START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isPageReady, failure]);

  useEffect(() => {
    if (!isPageReady || failure) return;
    let isCurrent = true;
    readPanoramaBase64(imageUrl).then(
      (imageBase64) => {
        if (isCurrent) sendPanorama(imageBase64);
      },
      (error: unknown) => {
        logFailure("read a panorama", error);
        if (isCurrent)
          dispatch({
            type: "failed",
            failure: error instanceof ApiError ? "downloadFailed" : "invalidImage",
          });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [imageUrl, isPageReady, failure]);

  return [state, dispatch];
}
