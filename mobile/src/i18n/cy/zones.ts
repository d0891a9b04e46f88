import type { zones as english } from "../en/zones";
import type { WelshStrings } from "../welshStrings";

export const zones: WelshStrings<typeof english> = {};
