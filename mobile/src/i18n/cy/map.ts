import type { map as english } from "../en/map";
import type { WelshStrings } from "../welshStrings";

export const map: WelshStrings<typeof english> = {};
