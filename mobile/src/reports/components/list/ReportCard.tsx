import { getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { Tag } from "@/ui/Tag";
import { radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

import { useLocationName } from "../../hooks/useLocationName";
import { useReportTitle } from "../../hooks/useReportTitle";
import { getReportPoint, type Report } from "../../report";
import { openReportDetail, openReportForm } from "../../reportRoutes";
import { STATUS_STYLES } from "../../statusStyles";
import { ReportPicture } from "../ReportPicture";
import { UploadFailure } from "../UploadFailure";
import { UploadProgress } from "../UploadProgress";

/** Returns "Near Dale · 14:05 · 2 photos", with any condition. A listed site needs no location. */
function useReportSummary(report: Report): string {
  const { t } = useTranslation();
  const locationName = useLocationName(getReportPoint(report));
  const condition = report.type === "archaeology" ? report.condition : undefined;
  const isListedSite = report.type === "archaeology" && report.siteId !== undefined;
  return [
    ...(isListedSite ? [] : [locationName]),
    ...(condition ? [t(`reports.conditions.${condition}.name`)] : []),
    getLondonTime(new Date(report.observedAt)),
    ...(report.photos.length > 0 ? [t("reports.photoCount", { count: report.photos.length })] : []),
  ].join(" · ");
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const getTitle = useReportTitle();
  const summary = useReportSummary(report);
  const { localId, status } = report;
  const statusLabel = t(`reports.statuses.${status}`);
  const notes = report.notes.trim();

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        label={[getTitle(report), statusLabel, summary].join(", ")}
        onPress={() => (status === "draft" ? openReportForm(localId) : openReportDetail(localId))}
        style={styles.row}
      >
        {!isLargeText && <ReportPicture report={report} style={styles.picture} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="name" style={[styles.title, isLargeText && styles.fullWidthTitle]}>
              {getTitle(report)}
            </AppText>
            <Tag label={statusLabel} {...STATUS_STYLES[status]} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
          {notes !== "" && (
            <AppText variant="caption" numberOfLines={1}>
              {notes}
            </AppText>
          )}
          {report.pendingEdit && (
            <AppText variant="captionStrong" color="warning">
              {t("reports.detail.pendingEdit")}
            </AppText>
          )}
        </View>
      </Touchable>
      {status === "uploading" && <UploadProgress report={report} />}
      {status === "failed" && <UploadFailure report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 10, padding: 12 },
  row: { flexDirection: "row", gap: 12 },
  picture: { width: 64, height: 64, borderRadius: radii.thumbnail },
  text: { flex: 1, justifyContent: "center", gap: 3 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 135 },
  fullWidthTitle: { flexBasis: "100%" },
});
