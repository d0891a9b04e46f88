import { createContext, type ReactElement, type ReactNode, use, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { createThemedStyles, MIN_TARGET_SIZE, radii, SCREEN_MARGIN } from "./theme";
import { Touchable } from "./Touchable";

/** Lets the initially selected chip of a `ChipRow` scroll itself into view. */
const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | undefined>(
  undefined,
);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: "radio" | "checkbox";
  icon?: IconName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const revealChip = use(RevealChipContext);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={isSelected && role === "radio" ? revealChip : undefined}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? "onPrimary" : "primary"} />}
      <AppText variant="label" color={isSelected ? "onPrimary" : "text"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A scrolling row of chips. Inside the screen margins, it extends to the edges of the screen. */
export function ChipRow({ children, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width + SCREEN_MARGIN - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow + SCREEN_MARGIN });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
