import type { settings as english } from "../en/settings";
import type { WelshStrings } from "../welshStrings";

export const settings: WelshStrings<typeof english> = {};
