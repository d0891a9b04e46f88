import { about } from "./about";
import { alerts } from "./alerts";
import { basemap } from "./basemap";
import { codes } from "./codes";
import { common } from "./common";
import { content } from "./content";
import { home } from "./home";
import { map } from "./map";
import { notices } from "./notices";
import { onboarding } from "./onboarding";
import { privacy } from "./privacy";
import { reports } from "./reports";
import { safari } from "./safari";
import { settings } from "./settings";
import { sites } from "./sites";
import { tides } from "./tides";
import { trips } from "./trips";
import { wildlife } from "./wildlife";
import { zones } from "./zones";

export const cy = {
  about,
  alerts,
  basemap,
  codes,
  common,
  content,
  home,
  map,
  notices,
  onboarding,
  privacy,
  reports,
  safari,
  settings,
  sites,
  tides,
  trips,
  wildlife,
  zones,
};
