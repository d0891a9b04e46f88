import type { safari as english } from "../en/safari";
import type { WelshStrings } from "../welshStrings";

export const safari: WelshStrings<typeof english> = {};
