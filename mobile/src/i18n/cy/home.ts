import type { home as english } from "../en/home";
import type { WelshStrings } from "../welshStrings";

export const home: WelshStrings<typeof english> = {
  dateNearPlace: "{{date}} · ger {{place}}",
  map: "Map",
  mapPrompt: "Cynllunio o gwmpas y parthau",
  zonesNearby_zero: "Dim parthau gerllaw",
  zonesNearby_one: "{{count}} parth gerllaw",
  zonesNearby_two: "{{count}} barth gerllaw",
  zonesNearby_few: "{{count}} pharth gerllaw",
  zonesNearby_many: "{{count}} pharth gerllaw",
  zonesNearby_other: "{{count}} parth gerllaw",
  wildlife: "Bywyd gwyllt",
  wildlifePrompt: "Beth i’w weld y mis hwn",
  report: "Adrodd",
  reportPrompt: "Rhywogaeth neu safle, heb angen signal",
  codes: "Codau",
  archaeology: "Archaeoleg",
  invasives: "Rhywogaethau goresgynnol",
  tides: "Llanw a thrai",
  geology: "Daeareg a diwydiant",
  safari: "Saffari",
  whoToCall: "Pwy i’w ffonio",
  whoToCallPrompt: "Gwylwyr y Glannau, anifail wedi’i anafu, llygredd",
};
