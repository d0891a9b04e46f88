import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { applyOpacity, createThemedStyles } from "@/ui/theme";

interface MapCreditProps {
  bottomInset?: number;
  isShort?: boolean;
}

/** The attribution that the land data's licence requires on every map drawn from it. */
export function MapCredit({ bottomInset = 0, isShort }: MapCreditProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppText
      aria-hidden
      color="textSecondary"
      maxFontSizeMultiplier={1.3}
      style={[styles.credit, { bottom: bottomInset }]}
    >
      {t(isShort ? "basemap.shortCredit" : "basemap.credit")}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  credit: {
    position: "absolute",
    right: 12,
    marginBottom: 2,
    paddingHorizontal: 5,
    overflow: "hidden",
    borderRadius: 6,
    fontSize: 9,
    lineHeight: 13,
    backgroundColor: applyOpacity(colors.surface, 0.65),
    pointerEvents: "none",
  },
}));
