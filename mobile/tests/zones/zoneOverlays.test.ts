import { darkTheme, lightTheme } from "@/ui/themeColors";
import { createZonePolygons } from "@/zones/zoneOverlays";

import { createSquare, createZone, PUPPING_SEASON } from "./factories";

const smallZone = createZone({ id: "small", ...PUPPING_SEASON });
const largeZone = createZone({ id: "large", type: "defence", polygon: createSquare(0.2) });

it("fills a zone in season with the colour of its type", () => {
  const [polygon] = createZonePolygons([smallZone], "2027-09-11", lightTheme);

  expect(polygon).toMatchObject({ fillColor: "#7A4BB047", strokeColor: "#7A4BB0ff" });
});

it("draws a zone out of season as a faint outline", () => {
  const [polygon] = createZonePolygons([smallZone], "2027-12-01", darkTheme);

  expect(polygon).toMatchObject({ fillColor: "#C3A1F000", strokeColor: "#C3A1F073" });
});

it("gives a large zone almost no fill", () => {
  const [polygon] = createZonePolygons([largeZone], "2027-09-11", lightTheme);

  expect(polygon.fillColor).toBe("#BE2D2D0f");
});

it("gives the selected zone a strong outline, even out of season", () => {
  const [polygon] = createZonePolygons([smallZone], "2027-12-01", lightTheme, "small");

  expect(polygon).toMatchObject({ strokeColor: "#7A4BB0ff", strokeWidth: 3 });
});

it("orders a small zone after a large one, so that it draws on top", () => {
  const polygons = createZonePolygons([smallZone, largeZone], "2027-09-11", lightTheme);

  expect(polygons.map(({ id }) => id)).toEqual(["large", "small"]);
});
