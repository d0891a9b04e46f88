import { type Language, LANGUAGES } from "@glannau/core/content/localizedText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CoastPicture } from "@/content/components/CoastPicture";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { PictureScrollView } from "@/ui/PictureScrollView";
import { createThemedStyles, radii } from "@/ui/theme";
import { lightTheme } from "@/ui/themeColors";
import { useIsLargeText, useIsNarrowWindow } from "@/ui/useLayout";

const TITLE_OFFSET_FRACTION = 0.05;
/** At a larger scale, the taglines push the language buttons off screen. */
const MAX_TAGLINE_SCALE = 1.3;

export function LanguageStep({
  onChoose,
}: {
  onChoose: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleOffset = useWindowDimensions().height * TITLE_OFFSET_FRACTION;
  const isNarrow = useIsNarrowWindow();
  const separator = useIsLargeText() ? "\n" : " · ";
  const prompt = LANGUAGES.map((lng) => t("onboarding.chooseLanguage", { lng })).join(separator);

  return (
    <PictureScrollView collapseOffset={titleOffset}>
      <View style={[styles.picture, { paddingTop: insets.top + titleOffset }]}>
        <CoastPicture position={{ left: "42%", top: "0%" }} />
        <AppText role="heading" variant="title" allowFontScaling={false} style={styles.appName}>
          {t("common.appName")}
        </AppText>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + 20 }]}>
        <View>
          {LANGUAGES.map((lng) => (
            <AppText
              key={lng}
              variant="heading"
              color={lng === "cy" ? "text" : "textSecondary"}
              accessibilityLanguage={lng}
              maxFontSizeMultiplier={MAX_TAGLINE_SCALE}
              style={isNarrow ? styles.narrowTagline : styles.tagline}
            >
              {t("onboarding.tagline", { lng })}
            </AppText>
          ))}
        </View>
        <AppText
          variant={isNarrow ? "caption" : "secondary"}
          color="textSecondary"
          style={styles.prompt}
        >
          {prompt}
        </AppText>
        {LANGUAGES.map((language) => (
          <Button
            key={language}
            label={t(`common.languages.${language}`)}
            onPress={() => onChoose(language)}
          />
        ))}
      </View>
    </PictureScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { flexGrow: 1, minHeight: 220, paddingHorizontal: 24 },
  appName: { color: lightTheme.colors.text, fontSize: 50, lineHeight: 60 },
  panel: {
    gap: 12,
    marginTop: -radii.sheet,
    padding: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  tagline: { fontSize: 23, lineHeight: 30 },
  narrowTagline: { fontSize: 20 },
  prompt: { marginTop: 8 },
}));
