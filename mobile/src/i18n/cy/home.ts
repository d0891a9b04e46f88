import type { home as english } from "../en/home";
import type { WelshStrings } from "../welshStrings";

export const home: WelshStrings<typeof english> = {};
