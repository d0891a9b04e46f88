import { getMediaPaths } from "@glannau/core/content/media";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/network/connectionStore";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ProgressBar } from "@/ui/ProgressBar";
import { runUserAction } from "@/ui/toast";

import { useContentState } from "../contentStore";
import { formatByteCount } from "../formatByteCount";
import { cancelMediaDownload, startMediaDownload, useMediaDownload } from "../mediaDownload";
import { useMissingMediaPaths } from "../mediaFiles";

function DownloadControls(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, completedCount, totalCount } = useMediaDownload();

  if (status === "downloading") {
    return (
      <>
        <ProgressBar label={t("content.download.title")} fraction={completedCount / totalCount} />
        <AppText variant="secondary" color="textSecondary">
          {t("content.download.progress", { completedCount, totalCount })}
        </AppText>
        <Button
          isCompact
          variant="tonal"
          label={t("common.cancel")}
          accessibilityLabel={t("content.download.cancel")}
          onPress={cancelMediaDownload}
        />
      </>
    );
  }
  if (!isOnline) {
    return (
      <Banner icon="cloud-off-outline" tone="neutral" message={t("content.download.offline")} />
    );
  }

  const hasFailed = status === "failed";
  return (
    <>
      {hasFailed && (
        <Banner icon="alert-circle-outline" tone="error" message={t("content.download.failed")} />
      )}
      <Button
        isCompact
        variant="tonal"
        icon={hasFailed ? "refresh" : "download"}
        label={t(hasFailed ? "common.retry" : "content.download.start")}
        onPress={() => runUserAction("download the media", startMediaDownload())}
      />
    </>
  );
}

export function MediaDownloadRow(): ReactElement {
  const { t } = useTranslation();
  const { content, mediaSizes } = useContentState();
  const missingPaths = useMissingMediaPaths([...getMediaPaths(content)]);

  if (missingPaths.length === 0) {
    return (
      <ListRow
        leading={<Icon name="check-circle" color="success" />}
        title={t("content.download.completeTitle")}
        subtitle={t("content.download.complete")}
      />
    );
  }

  const byteCount = missingPaths.reduce((sum, path) => sum + (mediaSizes[path] ?? 0), 0);
  const summary: string[] = [t("content.download.pictures", { count: missingPaths.length })];
  // Sizes arrive with the first sync.
  if (byteCount > 0) summary.push(formatByteCount(byteCount));
  return (
    <>
      <ListRow
        icon="image-multiple-outline"
        title={t("content.download.title")}
        subtitle={summary.join(" · ")}
      />
      <View style={styles.controls}>
        <DownloadControls />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});
