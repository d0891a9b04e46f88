import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent, useContentItem } from "@/content/contentStore";
import { useLanguage } from "@/i18n/i18n";
import { usePreferences } from "@/preferences/preferencesStore";
import { sortByName } from "@/search/sortByName";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { Screen } from "@/ui/Screen";

import { useNearestArea } from "../../hooks/useNearestArea";
import { openSpeciesReport } from "../../speciesRoutes";
import { splitInvasives } from "../../splitInvasives";
import { SpeciesGrid } from "../SpeciesGrid";
import { AreaPicker } from "./AreaPicker";
import { FindingAdvice } from "./FindingAdvice";

export function InvasivesScreen(): ReactElement {
  const { t } = useTranslation();
  const chosenArea = useContentItem("areas", usePreferences().chosenAreaId ?? undefined);
  const nearestArea = useNearestArea();
  const allSpecies = sortByName(useContent().species, useLanguage());
  const { recordedSpecies, watchListSpecies } = splitInvasives(
    allSpecies,
    (chosenArea ?? nearestArea)?.id,
  );

  return (
    <Screen
      header={<NavigationHeader title={t("wildlife.invasives.title")} />}
      footer={
        <Button
          icon="camera-plus-outline"
          label={t("wildlife.invasives.report")}
          onPress={() => openSpeciesReport("invasive")}
        />
      }
    >
      <SpeciesGrid
        sections={[
          { title: t("wildlife.invasives.recordedHere"), species: recordedSpecies },
          { title: t("wildlife.invasives.lookOutFor"), species: watchListSpecies },
        ]}
        header={
          <View style={styles.header}>
            <AreaPicker chosenArea={chosenArea} nearestArea={nearestArea} />
            <AppText variant="secondary" color="textSecondary">
              {t("wildlife.invasives.intro")}
            </AppText>
          </View>
        }
        emptyState={
          <EmptyState
            icon="magnify-scan"
            title={t("wildlife.invasives.noSpecies.title")}
            message={t("wildlife.invasives.noSpecies.message")}
          />
        }
        footer={<FindingAdvice />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
