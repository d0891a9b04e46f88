import type { ReactElement } from "react";

import { LOCATION_PERMISSIONS, PERMISSIONS } from "../deviceState";
import { DeviceCheckbox, DeviceSelect } from "./DeviceFields";

export function PermissionControls(): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <DeviceSelect label="Location" field="locationPermission" options={LOCATION_PERMISSIONS} />
      <DeviceCheckbox label="Precise location" field="isLocationPrecise" />
      <DeviceCheckbox label="Location services" field="areLocationServicesOn" />
      <DeviceSelect label="Notifications" field="notificationPermission" options={PERMISSIONS} />
      <DeviceCheckbox label="Push registration succeeds" field="canRegisterPush" />
      <DeviceSelect label="Camera" field="cameraPermission" options={PERMISSIONS} />
    </section>
  );
}
