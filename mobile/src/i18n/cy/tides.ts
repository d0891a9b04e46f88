import type { tides as english } from "../en/tides";
import type { WelshStrings } from "../welshStrings";

export const tides: WelshStrings<typeof english> = {};
