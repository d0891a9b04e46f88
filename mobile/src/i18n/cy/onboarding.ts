import type { onboarding as english } from "../en/onboarding";
import type { WelshStrings } from "../welshStrings";

export const onboarding: WelshStrings<typeof english> = {};
