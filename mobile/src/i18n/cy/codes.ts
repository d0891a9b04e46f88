import type { codes as english } from "../en/codes";
import type { WelshStrings } from "../welshStrings";

export const codes: WelshStrings<typeof english> = {};
