import type { reports as english } from "../en/reports";
import type { WelshStrings } from "../welshStrings";

export const reports: WelshStrings<typeof english> = {};
