import type { TidePort } from "@glannau/core/content/tide";
import { getLondonDate } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Card, CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { useIsLargeText } from "@/ui/useLayout";
import { useNow } from "@/ui/useNow";

import { formatTideLabel } from "../formatTide";
import { getPortNames } from "../tidePorts";
import { getDayTides, getTideTable } from "../tideTable";

/** The name of `port`, with its next tide if one remains today. */
function PortRow({ port, onPress }: { port: TidePort; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const now = useNow();
  const tides = getDayTides(getTideTable(useContent().tideEvents, port.id), getLondonDate(now));
  const nextTide = tides.find(({ timeMs }) => timeMs >= now.getTime());
  return (
    <ListRow
      icon="waves"
      title={getText(getPortNames(port), "name")}
      subtitle={nextTide && formatTideLabel(nextTide, t)}
      onPress={onPress}
    />
  );
}

interface TideCoverageProps {
  ports: readonly TidePort[];
  onSelectPort: (portId: string) => void;
}

/** States that the rest of Wales has no tide table, and lists the `ports` that have one. */
export function TideCoverage({ ports, onSelectPort }: TideCoverageProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card>
        {!isLargeText && <ContentImage illustrationId="habitat-estuary" style={styles.picture} />}
        <View style={styles.message}>
          <AppText role="heading" variant="heading">
            {t("tides.elsewhere.title")}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t("tides.elsewhere.message")}
          </AppText>
        </View>
      </Card>
      <Section title={t("tides.elsewhere.ports")}>
        <CardList>
          {ports.map((port) => (
            <PortRow key={port.id} port={port} onPress={() => onSelectPort(port.id)} />
          ))}
        </CardList>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2 },
  message: { gap: 4, padding: 16 },
});
