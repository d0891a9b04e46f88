import type { basemap as english } from "../en/basemap";
import type { WelshStrings } from "../welshStrings";

export const basemap: WelshStrings<typeof english> = {
  credit: "© Cyfranwyr OpenStreetMap",
  preparing: "Wrthi’n paratoi’r map all-lein…",
  preparationFailed: "Doedd dim modd paratoi’r map all-lein. Gwiriwch fod lle gwag ar eich ffôn.",
  userPosition: "Eich lleoliad",
  cluster: "Grŵp o {{markerCount}}. Chwyddo i mewn",
};
