import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/network/connectionStore";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { IconButton } from "@/ui/IconButton";

import { useIsNarrowHeader } from "../../hooks/useIsNarrowHeader";
import { openNewReport } from "../../reportRoutes";
import { useReports, useUnreadableReportCount } from "../../reportStore";

export function ReportListHeader(): ReactElement {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowHeader() ? "compactTitle" : "title";
  const isOnline = useIsOnline();
  const unreadableCount = useUnreadableReportCount();
  const hasWaitingReports = useReports().some(
    ({ status }) => status === "queued" || status === "failed",
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText role="heading" variant={titleVariant} style={styles.title}>
          {t("reports.title")}
        </AppText>
        <IconButton
          variant="primary"
          icon="plus"
          label={t("reports.newReport")}
          onPress={openNewReport}
        />
      </View>
      {!isOnline && hasWaitingReports && (
        <Banner icon="cloud-off-outline" message={t("reports.list.offline")} />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          message={t("reports.list.unreadable", { count: unreadableCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 8 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  title: { flexShrink: 1 },
});
