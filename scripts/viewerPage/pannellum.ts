// The part of Pannellum's API that the page uses. The package has no type declarations.

/** Angles are in degrees. A `durationMs` of 0 moves at once. */
export interface PannellumViewer {
  on(eventName: "load" | "error" | "animatefinished", listener: () => void): void;
  getYaw(): number;
  getPitch(): number;
  getHfov(): number;
  lookAt(pitch: number, yaw: number, hfov: undefined, durationMs: number): void;
  addScene(sceneId: string, config: { panorama: string }): void;
  /** Does nothing while another scene is loading. */
  loadScene(sceneId: string, pitch: "same", yaw: "same", hfov: "same"): void;
}

export interface Pannellum {
  viewer(container: HTMLElement, config: object): PannellumViewer;
}
