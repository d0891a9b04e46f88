import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NavigationHeader } from "./Header";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { PictureScrollView } from "./PictureScrollView";
import { ScreenFooter } from "./Screen";
import { createThemedStyles, radii, SCREEN_MARGIN } from "./theme";

const HEADER_COLLAPSE_OFFSET = 170;

interface DetailScreenProps {
  /** Shown in the navigation bar once the picture has scrolled away. */
  title: string;
  /** Sets its own height. The content covers its bottom `radii.sheet` points. */
  picture: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
}

/** A pushed screen with a full-width picture, and its content on a rounded sheet below. */
export function DetailScreen({
  title,
  picture,
  children,
  footer,
  onBack = navigateBack,
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
  return (
    <>
      <PictureScrollView
        collapseOffset={HEADER_COLLAPSE_OFFSET}
        collapsedHeader={<NavigationHeader title={title} onBack={onBack} />}
        overlay={
          <IconButton
            variant="floating"
            icon="chevron-left"
            label={t("common.back")}
            onPress={onBack}
            style={styles.backButton}
          />
        }
      >
        {picture}
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </PictureScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backButton: { marginTop: 6, marginLeft: 12 },
  content: {
    gap: 16,
    marginTop: -radii.sheet,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
