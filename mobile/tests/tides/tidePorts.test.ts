import { findTidePort, getListedPorts } from "@/tides/tidePorts";

import content from "../../assets/content/snapshot.json";

it("lists only ports in Pembrokeshire", () => {
  const ports = [
    ...content.tidePorts,
    { id: "barmouth", county: "Gwynedd", lat: 52.72, lon: -4.05 },
  ];

  expect(getListedPorts(ports).map(({ id }) => id)).toEqual(["milford-haven", "fishguard"]);
});

it.each([
  ["Skomer", "milford-haven", { lat: 51.7365, lon: -5.296 }],
  ["Strumble Head", "fishguard", { lat: 52.03, lon: -5.07 }],
  ["New Quay", undefined, { lat: 52.215, lon: -4.36 }],
])("gives %s the port %s", (_name, portId, point) => {
  expect(findTidePort(content, point)?.id).toBe(portId);
});
