import { SECOND_MS } from "@glannau/core/time/durations";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRecentFixes } from "@/alerts/visitStore";
import { MAX_MAP_ZOOM } from "@/basemap/hooks/useMapCamera";
import { useContent } from "@/content/contentStore";
import { createThemedStyles } from "@/ui/theme";
import { useNow } from "@/ui/useNow";

import { getTripStatus } from "../tripStatus";
import { useTrip } from "../tripStore";
import type { Motion } from "../velocity";
import { TripFigures } from "./TripFigures";
import { TripMap, type TripMapContent } from "./TripMap";
import { TripPanel } from "./TripPanel";
import { TripStatusCards } from "./TripStatusCards";

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;
/** A walking route uses `MAX_MAP_ZOOM` instead, because its waypoints overlap at this zoom. */
const DEFAULT_FOLLOW_ZOOM = 13.5;
/** The screen scrolls, as with large text, instead of showing less of the map than this. */
const MIN_VISIBLE_MAP_HEIGHT = 150;

interface TripViewProps extends TripMapContent {
  /** Replaces the panel's speed, time and accuracy. `motion` is undefined without a GPS signal. */
  renderGuidance?: (motion: Motion | undefined) => ReactNode;
}

/** The whole screen of the running trip. Renders nothing if there is none. */
export function TripView({ renderGuidance, ...mapContent }: TripViewProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { zones } = useContent();
  const now = useNow(CLOCK_INTERVAL_MS);
  const recentFixes = useRecentFixes();
  const trip = useTrip();
  const [cardsHeight, setCardsHeight] = useState(0);
  if (trip === null) return null;

  const status = getTripStatus(trip, recentFixes, zones, now);
  const motion = status.signal === "good" ? status.motion : undefined;
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.mapArea}>
        <TripMap
          status={status}
          followZoom={trip.routeId === undefined ? DEFAULT_FOLLOW_ZOOM : MAX_MAP_ZOOM}
          topInset={cardsHeight}
          {...mapContent}
        />
        <View
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
          style={[styles.cards, { paddingTop: insets.top + 10 }]}
        >
          <TripStatusCards trip={trip} status={status} />
        </View>
      </View>
      <TripPanel>
        {renderGuidance ? (
          renderGuidance(motion)
        ) : (
          <TripFigures motion={motion} durationMs={now.getTime() - trip.startedAtMs} />
        )}
      </TripPanel>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  mapArea: { flexGrow: 1, paddingBottom: MIN_VISIBLE_MAP_HEIGHT },
  cards: { gap: 8, paddingHorizontal: 16, pointerEvents: "box-none" },
}));
