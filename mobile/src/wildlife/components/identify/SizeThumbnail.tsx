import type { SizeClass } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Icon } from "@/ui/Icon";
import { radii } from "@/ui/theme";
import { lightTheme } from "@/ui/themeColors";

import { SIZE_ICONS } from "./optionArtwork";

/** Pale in both themes, like the illustrations. */
const BACKGROUND_COLORS = { sky: "#DFECEA", sea: "#A9D3D8", surf: "#FBF8EF", sand: "#EEDDB6" };

const ICON_SIZE_FRACTIONS: Record<SizeClass, number> = {
  tiny: 0.28,
  small: 0.38,
  medium: 0.5,
  large: 0.62,
  huge: 0.84,
};

interface SizeThumbnailProps {
  sizeClass: SizeClass;
  /** The width and height, in points. */
  size: number;
}

/** The reference object of `sizeClass` on a beach background. */
export function SizeThumbnail({ sizeClass, size }: SizeThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.background}>
        <Rect width={100} height={100} fill={BACKGROUND_COLORS.sky} />
        <Rect y={44} width={100} height={56} fill={BACKGROUND_COLORS.sea} />
        <Path d="M0 70Q22 60 50 60T100 52V100H0Z" fill={BACKGROUND_COLORS.surf} />
        <Path d="M0 76Q28 64 54 64T100 55V100H0Z" fill={BACKGROUND_COLORS.sand} />
      </Svg>
      <Icon
        name={SIZE_ICONS[sizeClass]}
        size={Math.round(size * ICON_SIZE_FRACTIONS[sizeClass])}
        tint={lightTheme.colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    paddingBottom: 5,
    borderRadius: radii.thumbnail,
  },
  background: { position: "absolute", top: 0, left: 0 },
});
