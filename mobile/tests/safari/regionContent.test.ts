import { getActiveRoutes, getRegionRoutes } from "@/safari/regionContent";

const routes = [
  { id: "a", regionId: "llyn" },
  { id: "b", regionId: "llyn" },
  { id: "c", regionId: "llyn" },
  { id: "d", regionId: "gower" },
];

it("orders a region's routes by routeIds, with the unlisted ones last", () => {
  const region = { id: "llyn", routeIds: ["c", "removed", "b"] };

  expect(getRegionRoutes(routes, region).map(({ id }) => id)).toEqual(["c", "b", "a"]);
});

it("leaves out the routes of an inactive region", () => {
  const safariRegions = [
    { id: "llyn", active: false, routeIds: [] },
    { id: "gower", active: true, routeIds: [] },
  ];

  expect(getActiveRoutes({ routes, safariRegions }).map(({ id }) => id)).toEqual(["d"]);
});
