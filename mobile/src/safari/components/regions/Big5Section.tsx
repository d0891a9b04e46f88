import type { SafariRegion } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { ProgressBar } from "@/ui/ProgressBar";
import { Section } from "@/ui/Section";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

import { useBig5 } from "../../hooks/useBig5";
import { openBig5Report } from "../../safariLinks";
import { SpeciesGrid } from "../SpeciesGrid";

export function Big5Section({ region }: { region: SafariRegion }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const big5 = useBig5(region);
  if (big5.length === 0) return null;

  const reportedCount = big5.filter(({ isReported }) => isReported).length;
  const progress = t("safari.big5.progress", { reportedCount, totalCount: big5.length });
  const note = t(reportedCount === big5.length ? "safari.big5.complete" : "safari.big5.hint");
  return (
    <Section title={t("safari.big5.title")}>
      <AppText variant="secondary" color="textSecondary">{`${progress}. ${note}`}</AppText>
      <ProgressBar label={progress} fraction={reportedCount / big5.length} />
      <SpeciesGrid items={big5}>
        <Touchable
          role="button"
          label={t("safari.big5.report")}
          onPress={() => openBig5Report()}
          style={[styles.reportTile, !isLargeText && styles.square]}
        >
          <Icon name="camera-plus-outline" size={26} />
          <AppText variant="captionStrong" color="primary" style={styles.reportLabel}>
            {t("safari.big5.report")}
          </AppText>
        </Touchable>
      </SpeciesGrid>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reportTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    padding: 8,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  square: { aspectRatio: 1 },
  reportLabel: { textAlign: "center" },
}));
