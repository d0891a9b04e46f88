import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { runInBackground } from "@/logging/logFailure";
import { type Services, setServices } from "@/services/services";

import { defineBackgroundTasks } from "./backgroundTasks";

function App(): ReactElement {
  return <ExpoRoot context={require.context("../app")} />;
}

/** Starts Glannau on `services`. On a headless start, only the background tasks run. */
export function startApp(services: Services): void {
  setServices(services);
  defineBackgroundTasks();
  runInBackground("keep the splash screen", preventAutoHideAsync());
  registerRootComponent(App);
}
