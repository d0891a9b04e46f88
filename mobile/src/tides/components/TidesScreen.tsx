import type { Content } from "@glannau/core/content/content";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { getLatestFix } from "@/location/locationStore";
import { Chip, ChipRow } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";
import { useToday } from "@/ui/useNow";

import { getSelectableDates } from "../tideDates";
import { findTidePort, getListedPorts, getPortNames } from "../tidePorts";
import { PortTides } from "./PortTides";
import { TideCoverage } from "./TideCoverage";

function findLocalPortId(content: Content): string | undefined {
  const fix = getLatestFix();
  return fix && findTidePort(content, fix)?.id;
}

/** Both values come from a link. An unlisted port gives the first one, and an unusable date today. */
interface TidesScreenProps {
  linkedPortId?: string;
  linkedDate?: string;
}

export function TidesScreen({ linkedPortId, linkedDate }: TidesScreenProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const today = useToday();
  const content = useContent();
  const [chosenPortId, setChosenPortId] = useState(() => linkedPortId ?? findLocalPortId(content));
  const [chosenDate, setChosenDate] = useState(linkedDate);
  const [isElsewhere, setIsElsewhere] = useState(false);

  const header = <NavigationHeader title={t("tides.title")} />;
  const ports = getListedPorts(content.tidePorts);
  const dates = getSelectableDates(today, linkedDate);
  const selectedPort = ports.find(({ id }) => id === chosenPortId) ?? ports.at(0);

  function selectPort(portId: string): void {
    setChosenPortId(portId);
    setIsElsewhere(false);
  }

  if (selectedPort === undefined) {
    return (
      <ScrollScreen header={header}>
        <EmptyState icon="waves" title={t("tides.noPorts")} message={t("tides.noRows.message")} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <View style={styles.content}>
        <ChipRow>
          {ports.map((port) => (
            <Chip
              key={port.id}
              label={getText(getPortNames(port), "name")}
              isSelected={!isElsewhere && port === selectedPort}
              onPress={() => selectPort(port.id)}
            />
          ))}
          <Chip
            label={t("tides.elsewhere.choice")}
            isSelected={isElsewhere}
            onPress={() => setIsElsewhere(true)}
          />
        </ChipRow>
        {isElsewhere ? (
          <TideCoverage ports={ports} onSelectPort={selectPort} />
        ) : (
          <PortTides
            port={selectedPort}
            dates={dates}
            selectedDate={dates.find((date) => date === chosenDate) ?? today}
            onSelectDate={setChosenDate}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 12 } });
