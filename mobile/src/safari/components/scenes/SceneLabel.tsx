import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { createThemedStyles, radii } from "@/ui/theme";

interface SceneLabelProps {
  label: string;
  leading?: ReactNode;
}

/** A label that floats over a scene's picture, and lets touches through. */
export function SceneLabel({ label, leading }: SceneLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {leading}
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  container: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
    pointerEvents: "none",
  },
  label: { flexShrink: 1 },
}));
