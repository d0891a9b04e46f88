import type { settings as english } from "../en/settings";
import type { WelshStrings } from "../welshStrings";

export const settings: WelshStrings<typeof english> = {
  language: "Iaith",
  alerts: "Rhybuddion",
  offline: "Canllaw all-lein",
  yourData: "Eich data",
  contact: {
    title: "Manylion cyswllt",
    notSaved: "Heb eu cadw",
    explanation:
      "Cadwch y rhain unwaith a byddant yn barod ym mhob adroddiad. Maent yn aros ar y ffôn hwn nes i chi anfon adroddiad.",
    name: "Enw",
    email: "Cyfeiriad e-bost",
    nameError: "Rhowch eich enw",
    emailError: "Rhowch gyfeiriad e-bost, fel enw@example.org",
    saved: "Manylion cyswllt wedi’u cadw",
    remove: "Dileu’r manylion",
    removed: "Manylion cyswllt wedi’u dileu",
    discardTitle: "Gadael heb gadw?",
    discardMessage: "Byddwch yn colli eich newidiadau i’r manylion hyn.",
    discard: "Gadael",
  },
  clearData: {
    action: "Clirio data",
    title: "Clirio’r holl ddata ar y ffôn hwn?",
    message:
      "Mae hyn yn dileu eich adroddiadau, eich manylion cyswllt, eich gosodiadau a’r hyn a lwythwyd i lawr. Mae adroddiadau a anfonwyd eisoes yn aros gyda’r canolfannau cofnodion.",
    unsentWarning_zero: "Does dim adroddiadau heb eu hanfon.",
    unsentWarning_one: "Byddwch yn colli {{count}} adroddiad sydd heb ei anfon.",
    unsentWarning_two: "Byddwch yn colli {{count}} adroddiad sydd heb eu hanfon.",
    unsentWarning_few: "Byddwch yn colli {{count}} adroddiad sydd heb eu hanfon.",
    unsentWarning_many: "Byddwch yn colli {{count}} adroddiad sydd heb eu hanfon.",
    unsentWarning_other: "Byddwch yn colli {{count}} adroddiad sydd heb eu hanfon.",
  },
};
