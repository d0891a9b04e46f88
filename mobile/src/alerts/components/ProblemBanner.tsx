import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Icon, type IconName } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, MAX_OVERLAY_TEXT_SCALE, MIN_TARGET_SIZE, radii } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

import type { PermissionProblem } from "../permissionProblem";
import { resolveProblem } from "../resolveProblem";

const PROBLEM_ICONS: Record<PermissionProblem, IconName> = {
  servicesOff: "crosshairs-off",
  locationDenied: "map-marker-off-outline",
  approximateOnly: "map-marker-radius-outline",
  notificationsRefused: "bell-off-outline",
  whileUsingOnly: "bell-sleep-outline",
  pushFailed: "bell-alert-outline",
};

function handleFixPress(problem: PermissionProblem): void {
  runUserAction(`resolve the permission problem "${problem}"`, resolveProblem(problem));
}

interface ProblemBannerProps {
  problem: PermissionProblem;
  /** Replaces the problem's own title. */
  title?: string;
}

export function ProblemBanner({ problem, title }: ProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={PROBLEM_ICONS[problem]}
      title={title ?? t(`alerts.problems.${problem}.title`)}
      message={t(`alerts.problems.${problem}.message`)}
      action={{
        label: t(`alerts.problems.${problem}.action`),
        onPress: () => handleFixPress(problem),
      }}
    />
  );
}

interface CompactProblemBannerProps {
  problem: PermissionProblem;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Floats over a map. A tap on it leads to the fix. */
export function CompactProblemBanner({
  problem,
  onDismiss,
  style,
}: CompactProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = t(`alerts.problems.${problem}.title`);
  const summary = t(`alerts.problems.${problem}.summary`);
  return (
    <View style={[styles.banner, style]}>
      <Touchable
        role="button"
        label={`${title}. ${summary}`}
        onPress={() => handleFixPress(problem)}
        style={styles.action}
      >
        <Icon name={PROBLEM_ICONS[problem]} color="warning" />
        <View style={styles.text}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}>
            {title}
          </AppText>
          {!isLargeText && <AppText variant="caption">{summary}</AppText>}
        </View>
      </Touchable>
      {onDismiss && <IconButton icon="close" label={t("alerts.dismiss")} onPress={onDismiss} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: radii.button,
    backgroundColor: colors.warningContainer,
    boxShadow: shadow,
  },
  action: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
}));
