import { getDistanceM } from "@glannau/core/geo/distance";
import type { LatLon } from "@glannau/core/geo/geometry";
import { findNearestLocality } from "@glannau/core/geo/localities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CoastPicture } from "@/content/components/CoastPicture";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatWeekdayDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { SCREEN_MARGIN } from "@/ui/theme";
import { lightTheme } from "@/ui/themeColors";
import { useToday } from "@/ui/useNow";

const MAX_LOCALITY_DISTANCE_M = 10_000;

export function HomeHeader({ position }: { position: LatLon | undefined }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getText = useContentText();
  const { localities } = useContent();
  const date = formatWeekdayDate(useToday(), "long", useLanguage());
  const locality = position && findNearestLocality(localities, position);
  const isNearLocality = locality && getDistanceM(position, locality) <= MAX_LOCALITY_DISTANCE_M;

  return (
    <View style={[styles.header, { paddingTop: insets.top + 10 }]}>
      <CoastPicture position="top" />
      <AppText role="heading" variant="title" style={styles.text}>
        {t("common.appName")}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {isNearLocality
          ? t("home.dateNearPlace", { date, place: getText(locality, "name") })
          : date}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 176 },
  // The sky behind the text is pale in both themes.
  text: { color: lightTheme.colors.text },
});
