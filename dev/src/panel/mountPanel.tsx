import { createRoot } from "react-dom/client";

import { PANEL_ELEMENT_ID } from "../desktopFrame";
import { NotificationControls } from "./NotificationControls";
import { PermissionControls } from "./PermissionControls";
import { PhoneControls } from "./PhoneControls";
import { PositionControls } from "./PositionControls";

/** Renders the panel into the desktop page around this frame, if there is one. */
export function mountPanel(): void {
  const panel = window.parent.document.getElementById(PANEL_ELEMENT_ID);
  if (panel === null) return;

  // A new container drops the event listeners of the frame's previous page load.
  const container = window.parent.document.createElement("div");
  panel.replaceChildren(container);
  createRoot(container).render(
    <>
      <NotificationControls />
      <PositionControls />
      <PhoneControls />
      <PermissionControls />
    </>,
  );
}
