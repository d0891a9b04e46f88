import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsOnline } from "@/network/connectionStore";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { useIsLargeText } from "@/ui/useLayout";

import { openNewReport } from "../../reportRoutes";
import { useReports, useUnreadableReportCount } from "../../reportStore";

/** Below this window width, at 100% text size, the Welsh title wraps beside the button. */
const MIN_WIDTH_FOR_LARGE_TITLE = 350;

function TitleRow(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const titleVariant = width < MIN_WIDTH_FOR_LARGE_TITLE * fontScale ? "compactTitle" : "title";
  const NewReportButton = isLargeText ? Button : IconButton;
  return (
    <View style={[styles.stack, !isLargeText && styles.row]}>
      <AppText role="heading" variant={titleVariant} style={styles.title}>
        {t("reports.title")}
      </AppText>
      <NewReportButton
        variant="primary"
        icon="plus"
        label={t("reports.newReport")}
        onPress={openNewReport}
      />
    </View>
  );
}

export function ReportListHeader(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unreadableCount = useUnreadableReportCount();
  const hasWaitingReports = useReports().some(
    ({ status }) => status === "queued" || status === "failed",
  );
  return (
    <View style={[styles.stack, styles.header]}>
      <TitleRow />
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
  header: { marginBottom: 8 },
  stack: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  title: { flexShrink: 1 },
});
