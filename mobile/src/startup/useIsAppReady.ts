import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { useAppFonts } from "@/ui/useAppFonts";

import { hydrateStores } from "./hydrateStores";

/** Returns true once the stores and fonts have loaded. Throws to the error boundary if storage cannot be read. */
export function useIsAppReady(): boolean {
  const areFontsReady = useAppFonts();
  const [isHydrated, setIsHydrated] = useState(false);
  const [hydrationError, setHydrationError] = useState<Error>();
  const isReady = areFontsReady && isHydrated;

  useEffect(() => {
    hydrateStores().then(
      () => setIsHydrated(true),
      (cause: unknown) => {
        hideSplashScreen();
        setHydrationError(new Error("Failed to load the stores", { cause }));
      },
    );
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (hydrationError) throw hydrationError;
  return isReady;
}
