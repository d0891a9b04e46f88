import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ProblemBanner } from "@/alerts/components/ProblemBanner";
import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Icon, type IconName } from "@/ui/Icon";
import { Sheet } from "@/ui/Sheet";
import { radii } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useIsLargeText } from "@/ui/useLayout";

import { useTripProblem } from "../hooks/useTripProblem";
import { MAX_TRIP_HOURS } from "../trip";
import { startTrip } from "../tripStore";
import { AlertsOffBanner } from "./AlertsOffBanner";

/** Below this window height, at 100% text size, the picture would push the start button off screen. */
const MIN_PICTURE_WINDOW_HEIGHT = 740;

function TripPicture({ isWalk }: { isWalk: boolean }): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  if (height < MIN_PICTURE_WINDOW_HEIGHT * fontScale) return null;
  return (
    <ContentImage illustrationId={isWalk ? "shore-walking" : "boating"} style={styles.picture} />
  );
}

function FeatureRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.feature}>
      {!isLargeText && <Icon name={icon} />}
      <AppText style={styles.featureText}>{text}</AppText>
    </View>
  );
}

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
      <TripPicture isWalk={routeId !== undefined} />
      <FeatureRow icon="bell-ring-outline" text={t("trips.startSheet.warnings")} />
      <FeatureRow icon="cellphone-lock" text={t("trips.startSheet.locked")} />
      <Banner
        icon="battery-alert-variant-outline"
        title={t("common.batteryWarning")}
        message={t("trips.startSheet.expiry", { hours: MAX_TRIP_HOURS })}
      />
      <AlertsOffBanner />
      {isBlocked && <ProblemBanner problem={problem} title={t("trips.startSheet.blocked")} />}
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
  picture: { height: 160, borderRadius: radii.card },
  feature: { flexDirection: "row", gap: 12 },
  featureText: { flex: 1 },
  disclaimer: { textAlign: "center" },
});
