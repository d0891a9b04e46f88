import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CoastPicture } from "@/content/components/CoastPicture";
import { AppText } from "@/ui/AppText";
import { DetailScreen } from "@/ui/DetailScreen";
import { MarkdownText } from "@/ui/MarkdownText";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t("about.title")}
      picture={
        <View style={styles.picture}>
          <CoastPicture />
        </View>
      }
    >
      <View>
        <AppText role="heading" variant="title">
          {t("common.appName")}
        </AppText>
        <AppText color="textSecondary">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <MarkdownText markdown={t("about.body")} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
});
