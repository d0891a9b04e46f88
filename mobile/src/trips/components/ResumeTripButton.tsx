import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/ui/Button";

import { getTripPath } from "../trip";
import { useTrip } from "../tripStore";

/** Returns to the running trip or safari walk. Renders nothing if there is none. */
export function ResumeTripButton({ style }: Pick<ButtonProps, "style">): ReactElement | null {
  const { t } = useTranslation();
  const trip = useTrip();
  if (trip === null) return null;

  const isWalk = trip.routeId !== undefined;
  return (
    <Button
      icon={isWalk ? "hiking" : "navigation-variant"}
      label={t(isWalk ? "trips.resumeWalk" : "trips.resume")}
      onPress={() => router.navigate(getTripPath(trip))}
      style={style}
    />
  );
}
