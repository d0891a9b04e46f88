import { getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { CurrentZoneCard } from "@/alerts/components/CurrentZoneCard";

import type { Trip } from "../trip";
import type { TripStatus } from "../tripStatus";
import { MessageStatusCard, ZoneStatusCard } from "./StatusCard";

/** Below this window height, at 100% text size, two full cards leave no room for the map. */
const MIN_TWO_CARD_HEIGHT = 620;

interface TripStatusCardsProps {
  trip: Trip;
  status: TripStatus;
}

/** The next zone ahead and the zone that the user is in, or why neither is shown. */
export function TripStatusCards({ trip, status }: TripStatusCardsProps): ReactElement | null {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < MIN_TWO_CARD_HEIGHT;

  if (status.signal !== "good") {
    const lastFixMs = status.motion?.timestampMs ?? 0;
    const detail =
      lastFixMs >= trip.startedAtMs
        ? t("trips.status.lastFix", { time: getLondonTime(new Date(lastFixMs)) })
        : undefined;
    return <MessageStatusCard kind={status.signal} detail={detail} />;
  }

  const { currentZone, nextZone, motion } = status;
  if (nextZone) {
    return (
      <>
        <ZoneStatusCard {...nextZone} isActionHidden={isShortScreen && currentZone !== undefined} />
        {currentZone && <CurrentZoneCard isCompact zone={currentZone} />}
      </>
    );
  }
  if (currentZone) return <ZoneStatusCard item={currentZone} entryDistanceM={0} />;
  // A walking route's guidance leaves too little of the map for a card that names no zone.
  if (trip.routeId !== undefined) return null;
  return <MessageStatusCard kind={motion.courseDeg === undefined ? "stationary" : "clear"} />;
}
