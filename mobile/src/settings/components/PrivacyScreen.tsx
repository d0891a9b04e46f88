import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { DetailScreen } from "@/ui/DetailScreen";

import { PrivacySection } from "./PrivacySection";
import { PrivacySummary } from "./PrivacySummary";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t("privacy.title")}
      picture={<ContentImage illustrationId="hermit-crab" style={styles.picture} />}
    >
      <AppText role="heading" variant="compactTitle">
        {t("privacy.title")}
      </AppText>
      <PrivacySummary />
      <PrivacySection topic="location" />
      <PrivacySection topic="reports" />
      <PrivacySection topic="choices" />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
});
