// The JSON messages between the app and the viewer page in scripts/viewerPage.

export interface ViewingAngle {
  /** Clockwise from the centre of the panorama. */
  yawDeg: number;
  /** Above the horizon. */
  pitchDeg: number;
  /** Horizontal. */
  fieldOfViewDeg: number;
}

export interface ShowPanoramaCommand {
  type: "showPanorama";
  imageUrl: string;
  imageBase64: string;
  /** Applies to the page's first panorama. Each later one keeps the current angle. */
  initialAngle: ViewingAngle;
  durationMs: number;
}

export type ViewerCommand =
  | ShowPanoramaCommand
  | { type: "turn"; yawDeltaDeg: number; pitchDeltaDeg: number; durationMs: number }
  | { type: "followMotion"; yawDeltaDeg: number; pitchDeg: number };

export type ViewerEvent =
  | { type: "ready" }
  | { type: "shown"; imageUrl: string }
  | { type: "angleChanged"; angle: ViewingAngle }
  | { type: "contextLost" }
  | { type: "failed"; failure: "noWebGl" | "invalidImage" };
