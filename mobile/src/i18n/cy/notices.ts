import type { notices as english } from "../en/notices";
import type { WelshStrings } from "../welshStrings";

export const notices: WelshStrings<typeof english> = {};
