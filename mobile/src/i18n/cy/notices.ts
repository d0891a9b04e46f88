import type { notices as english } from "../en/notices";
import type { WelshStrings } from "../welshStrings";

export const notices: WelshStrings<typeof english> = {
  title: "Hysbysiadau cynefin",
  label: "Hysbysiad cynefin",
  until: "Tan {{date}}",
  empty: {
    title: "Dim hysbysiadau ar hyn o bryd",
    message:
      "Mae’r hysbysiadau blaenorol wedi dod i ben. Bydd rhai newydd yn ymddangos ar y sgrin Cartref.",
  },
};
