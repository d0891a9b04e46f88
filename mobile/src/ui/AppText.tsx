import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { type TextVariant, typography, useTheme } from "./theme";
import type { ColorRole } from "./themeColors";

const MAX_TEXT_SCALE = 2;

/** Display sizes scale less than body text, as in Dynamic Type, so that one word still fits a line. */
const MAX_DISPLAY_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.2,
  compactTitle: 1.2,
  figure: 1.3,
  heading: 1.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function AppText({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_DISPLAY_SCALES[variant] ?? MAX_TEXT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
