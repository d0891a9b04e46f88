import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Card, Divider } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { tones, useTheme } from "@/ui/theme";

import type { Report, ReportStatus } from "../../report";
import { STATUS_STYLES } from "../../statusStyles";
import { RecipientRow } from "../RecipientRow";
import { UploadFailure } from "../UploadFailure";
import { UploadProgress } from "../UploadProgress";

function StatusHeader({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_STYLES[status];
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.header, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <AppText variant="bodyStrong" color={foreground} style={styles.status}>
        {t(`reports.statuses.${status}`)}
      </AppText>
    </View>
  );
}

function StatusMessage({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  if (report.status === "uploading") return <UploadProgress report={report} />;
  if (report.status === "failed") return <UploadFailure report={report} />;
  return (
    <AppText variant="secondary">{t(`reports.detail.statusMessages.${report.status}`)}</AppText>
  );
}

/** The report's status, what it means, and which body the report is for. */
export function StatusCard({ report }: { report: Report }): ReactElement {
  return (
    <Card>
      <StatusHeader status={report.status} />
      <View style={styles.message}>
        <StatusMessage report={report} />
      </View>
      <Divider />
      <RecipientRow values={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  status: { flex: 1 },
  message: { paddingHorizontal: 16, paddingVertical: 12 },
});
