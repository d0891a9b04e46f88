// Runs inside the web view. After a change, run `npm run generate:viewer`.
import type { ShowPanoramaCommand, ViewerCommand, ViewerEvent } from "@/safari/viewer/messages";

import type { Pannellum, PannellumViewer } from "./pannellum";

declare const pannellum: Pannellum;
declare const ReactNativeWebView: { postMessage(message: string): void };

const MIN_FIELD_OF_VIEW_DEG = 30;
const MAX_FIELD_OF_VIEW_DEG = 80;
/** Motion changes the angle on every frame, which is more often than the app should render. */
const ANGLE_REPORT_INTERVAL_MS = 200;

let viewer: PannellumViewer | undefined;
let loadingImage: { imageUrl: string; blobUrl: string } | undefined;
let pendingCommand: ShowPanoramaCommand | undefined;
let isAngleReportScheduled = false;

function sendEvent(event: ViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function scheduleAngleReport(source: PannellumViewer): void {
  if (isAngleReportScheduled) return;
  isAngleReportScheduled = true;
  setTimeout(() => {
    isAngleReportScheduled = false;
    const angle = {
      yawDeg: source.getYaw(),
      pitchDeg: source.getPitch(),
      fieldOfViewDeg: source.getHfov(),
    };
    sendEvent({ type: "angleChanged", angle });
  }, ANGLE_REPORT_INTERVAL_MS);
}

function handlePanoramaLoad(): void {
  if (loadingImage === undefined) return;
  URL.revokeObjectURL(loadingImage.blobUrl);
  sendEvent({ type: "shown", imageUrl: loadingImage.imageUrl });
  loadingImage = undefined;
  // Pannellum clears its image after the load event, which would discard one that was set during it.
  queueMicrotask(loadPendingPanorama);
}

function createViewer(
  { imageUrl, initialAngle, durationMs }: ShowPanoramaCommand,
  blobUrl: string,
): PannellumViewer {
  const newViewer = pannellum.viewer(document.body, {
    default: {
      firstScene: imageUrl,
      yaw: initialAngle.yawDeg,
      pitch: initialAngle.pitchDeg,
      hfov: initialAngle.fieldOfViewDeg,
      minHfov: MIN_FIELD_OF_VIEW_DEG,
      maxHfov: MAX_FIELD_OF_VIEW_DEG,
      sceneFadeDuration: durationMs,
      autoLoad: true,
      showControls: false,
      ignoreGPanoXMP: true,
    },
    scenes: { [imageUrl]: { panorama: blobUrl } },
  });
  newViewer.on("load", handlePanoramaLoad);
  newViewer.on("animatefinished", () => scheduleAngleReport(newViewer));
  // The image has loaded once already, so only WebGL can fail.
  newViewer.on("error", () => sendEvent({ type: "failed", failure: "noWebGl" }));
  return newViewer;
}

function showPanorama(command: ShowPanoramaCommand, blobUrl: string): void {
  if (viewer === undefined) {
    viewer = createViewer(command, blobUrl);
    return;
  }
  viewer.addScene(command.imageUrl, { panorama: blobUrl });
  viewer.loadScene(command.imageUrl, "same", "same", "same");
}

function createBlobUrl(base64: string): string {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
  return URL.createObjectURL(new Blob([bytes]));
}

function loadPendingPanorama(): void {
  if (loadingImage !== undefined || pendingCommand === undefined) return;
  const command = pendingCommand;
  const blobUrl = createBlobUrl(command.imageBase64);
  pendingCommand = undefined;
  loadingImage = { imageUrl: command.imageUrl, blobUrl };

  // Pannellum does not report an image that fails to decode.
  const image = new Image();
  image.onload = () => showPanorama(command, blobUrl);
  image.onerror = () => sendEvent({ type: "failed", failure: "invalidImage" });
  image.src = blobUrl;
}

function handleMessage({ data }: MessageEvent<string>): void {
  const command = JSON.parse(data) as ViewerCommand;
  switch (command.type) {
    case "showPanorama":
      pendingCommand = command;
      loadPendingPanorama();
      break;
    case "turn":
      viewer?.lookAt(
        viewer.getPitch() + command.pitchDeltaDeg,
        viewer.getYaw() + command.yawDeltaDeg,
        undefined,
        command.durationMs,
      );
      break;
    case "followMotion":
      viewer?.lookAt(command.pitchDeg, viewer.getYaw() + command.yawDeltaDeg, undefined, 0);
      break;
  }
}

// Both listeners capture, because neither Android's message nor a canvas's event bubbles to window.
window.addEventListener("message", handleMessage, { capture: true });
window.addEventListener("webglcontextlost", () => sendEvent({ type: "contextLost" }), {
  capture: true,
});
sendEvent({ type: "ready" });
