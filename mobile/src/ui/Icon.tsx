import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { useTheme } from "./theme";
import type { ColorRole } from "./themeColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour outside the role palette, such as a zone's. It overrides `color`. */
  tint?: string;
}

/** A decorative icon, hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = "primary", tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />
  );
}
