import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

import figtreeBold from "../../assets/fonts/Figtree-Bold.ttf";
import figtreeItalic from "../../assets/fonts/Figtree-Italic.ttf";
import figtreeRegular from "../../assets/fonts/Figtree-Regular.ttf";
import figtreeSemiBold from "../../assets/fonts/Figtree-SemiBold.ttf";
import frauncesItalic from "../../assets/fonts/Fraunces-Italic.ttf";
import frauncesSemiBold from "../../assets/fonts/Fraunces-SemiBold.ttf";
import { fonts } from "./theme";

/** Returns true once the bundled fonts have loaded, or have failed and fall back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...MaterialCommunityIcons.font,
    [fonts.serif]: frauncesSemiBold,
    [fonts.serifItalic]: frauncesItalic,
    [fonts.regular]: figtreeRegular,
    [fonts.italic]: figtreeItalic,
    [fonts.semiBold]: figtreeSemiBold,
    [fonts.bold]: figtreeBold,
  });
  return isLoaded || error !== null;
}
