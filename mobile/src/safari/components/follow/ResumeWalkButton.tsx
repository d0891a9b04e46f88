import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getTripPath } from "@/trips/trip";
import { useTrip } from "@/trips/tripStore";
import { Button } from "@/ui/Button";
import { SCREEN_MARGIN } from "@/ui/theme";

/** Returns to the running walk, whose screen a submitted report dismisses. Null without a walk. */
export function ResumeWalkButton(): ReactElement | null {
  const { t } = useTranslation();
  const trip = useTrip();
  if (trip?.routeId === undefined) return null;

  return (
    <Button
      icon="hiking"
      label={t("safari.follow.resume")}
      onPress={() => router.navigate(getTripPath(trip))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
