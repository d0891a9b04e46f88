import { getLondonTime } from "@glannau/core/time/londonTime";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/network/connectionStore";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { runUserAction } from "@/ui/toast";

import { getErrorMessage } from "../errorMessages";
import { useReportTitle } from "../hooks/useReportTitle";
import type { Report } from "../report";
import { retryReport } from "../reportStore";

function getNextAttemptMessage({ nextAttemptAt }: Report, isOnline: boolean, t: TFunction): string {
  if (nextAttemptAt === undefined) return t("reports.upload.noMoreAttempts");
  if (!isOnline) return t("reports.upload.retryOnReconnect");
  return t("reports.upload.nextAttempt", { time: getLondonTime(new Date(nextAttemptAt)) });
}

/** Why a report failed and when it is next tried, with the Retry button. */
export function UploadFailure({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getTitle = useReportTitle();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="secondary">{getErrorMessage(report.error ?? "unexpected", t)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getNextAttemptMessage(report, isOnline, t)}
        </AppText>
      </View>
      <Button
        isCompact
        variant="tonal"
        label={t("common.retry")}
        accessibilityLabel={t("reports.upload.retryLabel", { title: getTitle(report) })}
        onPress={() => runUserAction("retry a report", retryReport(report.localId))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
  // The text takes the spare width of a shared line, so the button fills only a line of its own.
  text: { flexGrow: 1000, flexShrink: 1, flexBasis: 180, gap: 2 },
  button: { flexGrow: 1 },
});
