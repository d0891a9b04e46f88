import type { ZoneType } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/ui/Icon";
import { radii, useTheme } from "@/ui/theme";

import { SEAL_GLYPH_PATH, ZONE_GLYPH_NAMES } from "../zoneGlyphs";

const GLYPH_SCALE = 0.62;

interface ZoneIconProps {
  type: ZoneType;
  /** The diameter of the disc, in points. */
  size?: number;
  /** Draws a ring in place of the disc, as the map does for a zone that is out of season. */
  isOutlined?: boolean;
}

/** The glyph of a zone type on a disc of its colour. It is hidden from screen readers. */
export function ZoneIcon({ type, size = 40, isOutlined }: ZoneIconProps): ReactElement {
  const { colors, zoneColors } = useTheme();
  const zoneColor = zoneColors[type];
  const glyphColor = isOutlined ? zoneColor : colors.onPrimary;
  const backgroundColor = isOutlined ? "transparent" : zoneColor;
  const glyphSize = Math.round(size * GLYPH_SCALE);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderColor: zoneColor, backgroundColor }]}
    >
      {type === "seal" ? (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={SEAL_GLYPH_PATH} fill={glyphColor} />
        </Svg>
      ) : (
        <Icon name={ZONE_GLYPH_NAMES[type]} size={glyphSize} tint={glyphColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});
