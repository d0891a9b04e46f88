import { getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CurrentZoneCard } from "@/alerts/components/CurrentZoneCard";

import type { Trip } from "../trip";
import type { TripStatus } from "../tripStatus";
import { MessageStatusCard, ZoneStatusCard } from "./StatusCard";

interface TripStatusCardsProps {
  trip: Trip;
  status: TripStatus;
}

/** The next zone ahead and the zone that the user is in, or why neither is shown. */
export function TripStatusCards({ trip, status }: TripStatusCardsProps): ReactElement {
  const { t } = useTranslation();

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
        <ZoneStatusCard {...nextZone} />
        {currentZone && <CurrentZoneCard isCompact zone={currentZone} />}
      </>
    );
  }
  if (currentZone) return <ZoneStatusCard item={currentZone} entryDistanceM={0} />;
  return <MessageStatusCard kind={motion.courseDeg === undefined ? "stationary" : "clear"} />;
}
