import { renderRouter, screen, waitFor } from "expo-router/testing-library";

import { resetPreferences, updatePreferences } from "@/preferences/preferencesStore";
import { hydrateStores } from "@/startup/hydrateStores";

/** Renders the whole app at `path`, past the first run. Call `installTestServices` first. Timers become fake. */
export async function renderApp(path, preferences = {}) {
  await hydrateStores();
  await resetPreferences();
  await updatePreferences({ hasCompletedOnboarding: true, ...preferences });
  renderRouter("./src/app", { initialUrl: path });
  await waitFor(() => screen.getByTestId("app-root"));
}
