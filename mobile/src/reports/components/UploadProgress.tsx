import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { ProgressBar } from "@/ui/ProgressBar";

import type { Report } from "../report";

/** The progress through an upload's requests: one for the report, then one for each photo. */
export function UploadProgress({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const total = report.photos.length;
  const storedCount = report.photos.filter(({ remoteKey }) => remoteKey !== undefined).length;
  const requestIndex = report.serverId === undefined ? 0 : Math.min(storedCount + 1, total);
  const label =
    requestIndex === 0
      ? t("reports.upload.sendingReport")
      : t("reports.upload.sendingPhoto", { number: requestIndex, total });
  // fetch reports no byte counts, so the request in progress counts as half done.
  const fraction = (requestIndex + 0.5) / (total + 1);

  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={fraction} />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
