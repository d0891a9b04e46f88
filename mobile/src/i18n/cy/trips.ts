import type { trips as english } from "../en/trips";
import type { WelshStrings } from "../welshStrings";

export const trips: WelshStrings<typeof english> = {};
