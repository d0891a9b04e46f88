import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";

import type { Report } from "../../report";
import { RecipientRow } from "../RecipientRow";
import { UploadFailure } from "../UploadFailure";
import { UploadProgress } from "../UploadProgress";

function StatusMessage({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  if (report.status === "uploading") return <UploadProgress report={report} />;
  if (report.status === "failed") return <UploadFailure report={report} />;
  return (
    <AppText variant="secondary">{t(`reports.detail.statusMessages.${report.status}`)}</AppText>
  );
}

/** What the report's status means, and which body the report is for. */
export function StatusCard({ report }: { report: Report }): ReactElement {
  return (
    <CardList>
      <View style={styles.message}>
        <StatusMessage report={report} />
      </View>
      <RecipientRow values={report} />
    </CardList>
  );
}

const styles = StyleSheet.create({ message: { padding: 14 } });
