import type { content as english } from "../en/content";
import type { WelshStrings } from "../welshStrings";

export const content: WelshStrings<typeof english> = {};
