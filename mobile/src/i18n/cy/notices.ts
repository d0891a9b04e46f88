import type { notices as english } from "../en/notices";
import type { WelshStrings } from "../welshStrings";

export const notices: WelshStrings<typeof english> = {
  title: "Bwletinau cynefin",
  label: "Bwletin cynefin",
  until: "Tan {{date}}",
  empty: {
    title: "Dim bwletinau ar hyn o bryd",
    message:
      "Mae’r bwletinau blaenorol wedi dod i ben. Bydd rhai newydd yn ymddangos ar y sgrin Cartref.",
  },
};
