import type { onboarding as english } from "../en/onboarding";
import type { WelshStrings } from "../welshStrings";

export const onboarding: WelshStrings<typeof english> = {
  tagline: "Darganfod arfordir Cymru",
  chooseLanguage: "Dewiswch eich iaith",
  title: "Rhowch le i fywyd gwyllt",
  introduction:
    "Gyda’ch lleoliad, gall Glannau ddweud wrthych pan fyddwch yn cyrraedd man lle mae morloi’n magu, adar môr yn nythu neu reolau eraill mewn grym.",
  alerts: {
    title: "Rhybuddion, hyd yn oed â’r ap ar gau",
    body: "Mae’r rhain yn defnyddio eich lleoliad yn y cefndir, ac mae angen hysbysiadau.",
  },
  privacy: {
    title: "Mae eich trywydd yn aros ar y ffôn hwn",
    body: "Dim ond mewn adroddiad gennych chi y caiff eich union leoliad ei rannu.",
  },
  batteryTitle: "Cofiwch am y batri",
  always: "Bob amser (rhybuddion)",
  whileUsing: "Wrth ddefnyddio’r ap",
  notNow: "Nid nawr",
};
