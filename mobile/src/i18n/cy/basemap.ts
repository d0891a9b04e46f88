import type { basemap as english } from "../en/basemap";
import type { WelshStrings } from "../welshStrings";

export const basemap: WelshStrings<typeof english> = {
  credit: "© Cyfranwyr OpenStreetMap",
  shortCredit: "© OpenStreetMap",
  preparing: "Yn paratoi’r map all-\u2060lein…",
  preparationFailed:
    "Nid oedd modd paratoi’r map all-\u2060lein. Gwiriwch fod lle gwag ar eich ffôn.",
  userPosition: "Eich lleoliad",
  cluster: "Grŵp o {{markerCount}}. Chwyddo",
};
