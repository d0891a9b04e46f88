import type { NearbyRecord } from "@glannau/core/reports/nearbyRecords";
import { getDateParts } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatDateWithYear, getMonthName } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { createThemedStyles, radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

export function NearbyRecordRow({ record }: { record: NearbyRecord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getText = useContentText();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const centre = useContentItem("recordsCentres", record.recordsCentreId);

  const { day, month, year } = getDateParts(record.observedOn);
  const dateText = formatDateWithYear(record.observedOn, "long", language);
  const gridSquare = t("wildlife.detail.gridSquare", { gridReference: record.gridReference });
  const countText =
    record.count === null
      ? undefined
      : t("wildlife.detail.recordCount", { individualCount: record.count });
  const centreName = centre && getText(centre, "name");

  return (
    <View
      accessible
      role="group"
      aria-label={[dateText, gridSquare, countText, centreName].filter(Boolean).join(", ")}
      style={[styles.record, !isLargeText && styles.row]}
    >
      <View style={styles.date}>
        <AppText variant="heading" color="primary">
          {day}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {`${getMonthName(month, "short", language)} ${year}`}
        </AppText>
      </View>
      <View style={!isLargeText && styles.rowText}>
        <AppText variant="bodyStrong">{gridSquare}</AppText>
        {countText !== undefined && <AppText variant="secondary">{countText}</AppText>}
        {centreName !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {centreName}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  record: { gap: 12, padding: 12 },
  row: { flexDirection: "row", alignItems: "center" },
  rowText: { flex: 1 },
  date: {
    minWidth: 80,
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));
