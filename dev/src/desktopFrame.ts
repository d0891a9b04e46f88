import "./preview.css";

const MIN_DESKTOP_WIDTH_PX = 800;

export const PANEL_ELEMENT_ID = "device-panel";

export function isDesktopWindow(): boolean {
  return window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH_PX;
}

/** Loads this page again in a phone-sized frame, beside an element that the framed page fills with the panel. */
export function showDesktopFrame(): void {
  const frame = document.createElement("iframe");
  frame.title = "Glannau";
  frame.src = window.location.href;

  const panel = document.createElement("aside");
  panel.id = PANEL_ELEMENT_ID;

  document.body.className = "desktop";
  document.body.replaceChildren(frame, panel);
}
