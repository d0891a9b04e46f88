import { PRINCIPLES } from "@glannau/core/content/code";
import type { Zone } from "@glannau/core/content/zone";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { TideSummary } from "@/tides/components/TideSummary";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";

import { usePlanningDate } from "../planningDate";
import { getZoneGeometry } from "../zoneGeometry";
import { OtherCodes } from "./OtherCodes";
import { PrincipleList } from "./PrincipleList";
import { ZoneContacts } from "./ZoneContacts";
import { ZoneHeader } from "./ZoneHeader";
import { ZoneSeason } from "./ZoneSeason";
import { ZoneSpecies } from "./ZoneSpecies";

interface ZoneDetailProps {
  zone: Zone;
  /** A control beside the zone's name. */
  headerAction?: ReactNode;
}

/** Describes `zone` on the planning date. The Map's sheet and the zone's own screen both show it. */
export function ZoneDetail({ zone, headerAction }: ZoneDetailProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const date = usePlanningDate();
  const code = useContentItem("codes", zone.codeId);
  const tips = PRINCIPLES.map((principle) => ({
    principle,
    text: t(`zones.types.${zone.type}.${principle}`),
  }));

  return (
    <View style={styles.detail}>
      <ZoneHeader zone={zone} date={date} trailing={headerAction} />
      <View style={styles.rule}>
        <ContentText item={zone} field="rule" />
        <AppText variant="caption" color="textSecondary">
          {t("zones.indicative")}
        </AppText>
      </View>
      <ZoneContacts zone={zone} />
      {zone.type !== "defence" && <ZoneSeason zone={zone} date={date} />}
      <PrincipleList tips={tips} />
      {code && (
        <Button
          variant="tonal"
          label={t("zones.readCode", { title: getText(code, "title") })}
          onPress={() => router.push(`/codes/${code.id}`)}
        />
      )}
      <ContentText variant="secondary" color="textSecondary" item={zone} field="desc" />
      <TideSummary point={getZoneGeometry(zone).anchor} date={date} />
      <OtherCodes zone={zone} />
      <ZoneSpecies zone={zone} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 14 },
  rule: { gap: 4 },
});
