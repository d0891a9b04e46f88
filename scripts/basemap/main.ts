import { FONTS, registerFonts } from "./fonts";
import { generateMarkers } from "./markers";
import { ICON_FONT } from "./markerSvg";
import { generateTiles } from "./tiles";

await registerFonts([...Object.values(FONTS), ICON_FONT]);
await generateMarkers();
await generateTiles();
