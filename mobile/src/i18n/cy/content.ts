import type { content as english } from "../en/content";
import type { WelshStrings } from "../welshStrings";

export const content: WelshStrings<typeof english> = {
  lastUpdated: "Diweddarwyd y canllaw ar {{date}}",
  lastChecked: "Gwiriwyd ddiwethaf: {{date}}, {{time}}",
  neverChecked: "Daw diweddariadau’n awtomatig pan fyddwch ar-lein.",
  tides: {
    title: "Tablau llanw",
    until: "Ar y ffôn hwn tan {{date}}",
    expired: "Daethant i ben ar {{date}}. Daw tablau newydd gyda diweddariad nesaf y canllaw.",
    none: "Dim ar y ffôn hwn eto",
  },
  download: {
    title: "Llwytho i lawr at ddefnydd all-lein",
    pictures_zero: "Dim lluniau",
    pictures_one: "{{count}} llun",
    pictures_two: "{{count}} lun",
    pictures_few: "{{count}} llun",
    pictures_many: "{{count}} llun",
    pictures_other: "{{count}} llun",
    start: "Llwytho i lawr",
    progress: "Wedi llwytho {{completedCount}} o {{totalCount}}",
    cancel: "Canslo’r llwytho i lawr",
    offline:
      "Rydych all-lein. Cysylltwch i lwytho’r lluniau hyn i lawr. Mae gweddill y canllaw’n dal i weithio.",
    failed:
      "Wnaeth y llwytho ddim gorffen. Gwiriwch eich cysylltiad a’r lle gwag ar eich ffôn, yna rhowch gynnig arall arni.",
    completeTitle: "Yn barod i’w ddefnyddio all-lein",
    complete: "Does dim i’w lwytho i lawr. Mae’r canllaw cyfan ar y ffôn hwn.",
  },
};
