import type { Zone } from "@glannau/core/content/zone";
import type { LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { formatDateWithYear } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Tag, TagList } from "@/ui/Tag";
import { useTheme } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";
import { useToday } from "@/ui/useNow";

import { formatSeasonState } from "../zoneSeason";
import { ZoneIcon } from "./ZoneIcon";

interface ZoneHeaderProps {
  zone: Zone;
  date: LocalDate;
  trailing?: ReactNode;
}

/** The type, name and status of `zone`, with its season state on `date`. */
export function ZoneHeader({ zone, date, trailing }: ZoneHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const zoneColor = useTheme().zoneColors[zone.type];
  const isActive = isInSeason(zone, date);
  const isLaw = zone.status === "law";
  return (
    <>
      <View style={styles.row}>
        {!isLargeText && <ZoneIcon type={zone.type} size={48} />}
        <View style={styles.title}>
          <AppText variant="label" style={{ color: zoneColor }}>
            {t(`zones.types.${zone.type}.name`)}
          </AppText>
          <ContentText role="heading" variant="heading" item={zone} field="name" />
        </View>
        {trailing}
      </View>
      <TagList>
        {/* An alert opens this view, so the planning date must not hide the state on `today`. */}
        {!isActive && isInSeason(zone, today) && (
          <Tag icon="alert-circle-outline" tone="warning" label={t("zones.season.activeToday")} />
        )}
        {date !== today && (
          <Tag
            icon="calendar-blank-outline"
            label={t("zones.planningFor", { date: formatDateWithYear(date, "short", language) })}
          />
        )}
        <Tag
          icon="clock-outline"
          label={formatSeasonState(zone, date, language)}
          tone="neutral"
          tint={isActive ? zoneColor : undefined}
        />
        <Tag
          icon={isLaw ? "scale-balance" : undefined}
          label={t(`zones.status.${zone.status}`)}
          tone={isLaw ? "warning" : "neutral"}
        />
      </TagList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flex: 1 },
});
