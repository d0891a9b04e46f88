import type { Route } from "@glannau/core/content/safari";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContentText } from "@/content/useContentText";
import { getServices } from "@/services/services";
import { StartTripSheet } from "@/trips/components/StartTripSheet";
import { useTrip } from "@/trips/tripStore";
import { Button } from "@/ui/Button";
import { runUserAction } from "@/ui/toast";

/** Starts a trip along `route`, or returns to the one that is running. */
export function StartRouteButton({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const trip = useTrip();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openFollowScreen(): void {
    setIsSheetOpen(false);
    router.navigate(`/routes/${route.id}/follow`);
  }

  async function openStartSheet(): Promise<void> {
    if (trip === null) return setIsSheetOpen(true);
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("safari.follow.replaceDialog.title"),
      message: t("safari.follow.replaceDialog.message"),
      confirmLabel: t("safari.follow.replaceDialog.confirm"),
      cancelLabel: t("common.cancel"),
    });
    setIsSheetOpen(isConfirmed);
  }

  return (
    <>
      {trip?.routeId === route.id ? (
        <Button
          icon="navigation-variant"
          label={t("trips.resumeWalk")}
          onPress={openFollowScreen}
        />
      ) : (
        <Button
          icon="hiking"
          label={t("safari.follow.start")}
          onPress={() => runUserAction("start a walk", openStartSheet())}
        />
      )}
      {isSheetOpen && (
        <StartTripSheet
          routeId={route.id}
          title={getText(route, "name")}
          onStarted={openFollowScreen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
