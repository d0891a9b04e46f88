import { useEffect } from "react";

import { runInBackground } from "@/logging/logFailure";

import { refreshLocationPermission, requestLocationAccess } from "../locationStore";

async function requestAccessIfUndetermined(): Promise<void> {
  const { access } = await refreshLocationPermission();
  if (access === "undetermined") await requestLocationAccess("whileUsing");
}

/** Asks for "While using" on mount, if the user has never answered the system dialog. */
export function useLocationPrompt(): void {
  useEffect(() => runInBackground("request location access", requestAccessIfUndetermined()), []);
}
