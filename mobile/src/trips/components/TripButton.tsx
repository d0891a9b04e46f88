import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import { getTripPath } from "../trip";
import { useTrip } from "../tripStore";
import { StartTripSheet } from "./StartTripSheet";

/** Floats over the map. Starts a trip, or returns to the one that is running. */
export function TripButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const trip = useTrip();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const buttonProps = {
    icon: trip ? "navigation-variant" : "kayaking",
    label: t(trip ? "trips.resume" : "trips.start"),
    onPress: () => (trip ? router.push(getTripPath(trip)) : setIsSheetOpen(true)),
  } as const;

  function handleStarted(): void {
    setIsSheetOpen(false);
    router.push("/trip");
  }

  return (
    <>
      {isLargeText ? (
        <IconButton variant="primary" style={styles.floating} {...buttonProps} />
      ) : (
        <Button style={[styles.floating, styles.labelled]} {...buttonProps} />
      )}
      {isSheetOpen && (
        <StartTripSheet onStarted={handleStarted} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ shadow }) => ({
  floating: {
    flexShrink: 1,
    minWidth: 48,
    minHeight: 48,
    borderRadius: radii.round,
    boxShadow: shadow,
  },
  labelled: { paddingHorizontal: 16 },
}));
