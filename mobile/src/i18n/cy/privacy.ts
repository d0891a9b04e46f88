import type { privacy as english } from "../en/privacy";
import type { WelshStrings } from "../welshStrings";

export const privacy: WelshStrings<typeof english> = {};
