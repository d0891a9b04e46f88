import type { sites as english } from "../en/sites";
import type { WelshStrings } from "../welshStrings";

export const sites: WelshStrings<typeof english> = {};
