import type { about as english } from "../en/about";
import type { WelshStrings } from "../welshStrings";

export const about: WelshStrings<typeof english> = {};
