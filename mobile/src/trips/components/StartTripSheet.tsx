import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProblemBanner } from "@/alerts/components/ProblemBanner";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { runUserAction } from "@/ui/toast";
import { useAnnouncement } from "@/ui/useAnnouncement";

import { useTripProblem } from "../hooks/useTripProblem";
import { MAX_TRIP_HOURS } from "../trip";
import { startTrip } from "../tripStore";
import { AlertsOffBanner } from "./AlertsOffBanner";
import { TripIntroduction } from "./TripIntroduction";

interface StartTripSheetProps {
  routeId?: string;
  title?: string;
  /** Called once the trip is running. The parent then unmounts the sheet. */
  onStarted: () => void;
  onClose: () => void;
}

export function StartTripSheet({
  routeId,
  title,
  onStarted,
  onClose,
}: StartTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const problem = useTripProblem();
  const [isStarting, setIsStarting] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  // Without notifications a trip still shows its warnings on screen.
  const isBlocked = wasRefused && problem !== undefined && problem !== "notificationsRefused";
  useAnnouncement(isBlocked ? t("trips.startSheet.blocked") : undefined);

  function handleStartPress(): void {
    setIsStarting(true);
    const start = startTrip({ routeId })
      .then((isStarted) => (isStarted ? onStarted() : setWasRefused(true)))
      .finally(() => setIsStarting(false));
    runUserAction("start a trip", start);
  }

  return (
    <Sheet title={title ?? t("trips.startSheet.title")} onClose={onClose}>
      {isBlocked ? (
        <ProblemBanner problem={problem} title={t("trips.startSheet.blocked")} />
      ) : (
        <>
          <TripIntroduction isWalk={routeId !== undefined} />
          <Banner
            icon="battery-alert-variant-outline"
            title={t("common.batteryWarning")}
            message={t("trips.startSheet.expiry", { hours: MAX_TRIP_HOURS })}
          />
          <AlertsOffBanner />
        </>
      )}
      <Button
        icon="play"
        label={t("trips.startSheet.confirm")}
        isBusy={isStarting}
        onPress={handleStartPress}
      />
      <AppText variant="caption" color="textSecondary" style={styles.disclaimer}>
        {t("trips.startSheet.notForNavigation")}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclaimer: { textAlign: "center" },
});
