import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii } from "./theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radii.round, backgroundColor: colors.primary },
}));
