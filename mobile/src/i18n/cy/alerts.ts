import type { alerts as english } from "../en/alerts";
import type { WelshStrings } from "../welshStrings";

export const alerts: WelshStrings<typeof english> = {};
