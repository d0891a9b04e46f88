import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, radii } from "@/ui/theme";

import type { ViewerCommand } from "../../viewer/messages";

const TURN_DURATION_MS = 350;
const TURNS = [
  { direction: "left", yawDeltaDeg: -45, pitchDeltaDeg: 0 },
  { direction: "up", yawDeltaDeg: 0, pitchDeltaDeg: 30 },
  { direction: "down", yawDeltaDeg: 0, pitchDeltaDeg: -30 },
  { direction: "right", yawDeltaDeg: 45, pitchDeltaDeg: 0 },
] as const;

/** The alternative to dragging. */
export function TurnButtons({
  onCommand,
}: {
  onCommand: (command: ViewerCommand) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const durationMs = useReducedMotion() ? 0 : TURN_DURATION_MS;
  return (
    <View style={styles.bar}>
      {TURNS.map(({ direction, ...deltas }) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          label={t(`safari.viewer.turns.${direction}`)}
          onPress={() => onCommand({ type: "turn", ...deltas, durationMs })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  bar: {
    flexDirection: "row",
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
