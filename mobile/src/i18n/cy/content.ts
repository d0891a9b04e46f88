import type { content as english } from "../en/content";
import type { WelshStrings } from "../welshStrings";

export const content: WelshStrings<typeof english> = {
  lastUpdated: "Diweddarwyd y canllaw ar {{date}}",
  lastChecked: "Gwiriwyd ddiwethaf: {{date}}, {{time}}",
  neverChecked: "Daw diweddariadau’n awtomatig pan fyddwch ar-\u2060lein.",
  tides: {
    title: "Tablau llanw",
    until: "Ar y ffôn hwn tan {{date}}",
    expired: "Daethant i ben ar {{date}}. Daw tablau newydd gyda diweddariad nesaf y canllaw.",
    none: "Dim ar y ffôn hwn eto",
  },
  download: {
    title: "Lawrlwytho at ddefnydd all-\u2060lein",
    pictures_zero: "Dim lluniau",
    pictures_one: "{{count}} llun",
    pictures_two: "{{count}} lun",
    pictures_few: "{{count}} llun",
    pictures_many: "{{count}} llun",
    pictures_other: "{{count}} llun",
    start: "Lawrlwytho",
    progress: "Wedi lawrlwytho {{completedCount}} o {{totalCount}}",
    cancel: "Canslo’r lawrlwytho",
    offline:
      "Rydych all-\u2060lein. Ewch ar-\u2060lein i lawrlwytho’r lluniau hyn. Mae gweddill y canllaw’n dal i weithio.",
    failed:
      "Ni orffennodd y lawrlwytho. Gwiriwch eich cysylltiad a’r lle gwag ar eich ffôn, yna ceisiwch eto.",
    completeTitle: "Yn barod i’w ddefnyddio all-\u2060lein",
    complete: "Dim byd i’w lawrlwytho. Mae’r canllaw cyfan ar y ffôn hwn.",
  },
};
