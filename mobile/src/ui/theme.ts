import { StyleSheet, type TextStyle, useColorScheme } from "react-native";

import { type ColorRole, darkTheme, lightTheme, type Theme } from "./themeColors";

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
/** Limits text that floats over a map. At a larger scale it would hide the map on a small screen. */
export const MAX_OVERLAY_TEXT_SCALE = 1.4;
export const radii = { tag: 10, thumbnail: 12, button: 16, card: 18, sheet: 26, round: 999 };

export const fonts = {
  serif: "Fraunces-SemiBold",
  serifItalic: "Fraunces-Italic",
  regular: "Figtree-Regular",
  italic: "Figtree-Italic",
  semiBold: "Figtree-SemiBold",
  bold: "Figtree-Bold",
};

export const typography = {
  title: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  /** For a long title: "darganfyddiadau" fits a 320 pt screen. */
  compactTitle: { fontFamily: fonts.serif, fontSize: 27, lineHeight: 33 },
  heading: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 26 },
  name: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The foreground and background roles of a tag or banner. */
export const tones = {
  info: { foreground: "primary", background: "primaryContainer" },
  neutral: { foreground: "textSecondary", background: "neutralContainer" },
  success: { foreground: "success", background: "successContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  error: { foreground: "error", background: "errorContainer" },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet of the current theme. Both sheets are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}

/** Returns the `#RRGGBB` colour `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return hexColor + alphaByte.toString(16).padStart(2, "0");
}
