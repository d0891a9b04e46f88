import { codeSchema } from "@glannau/core/content/code";

import { groupRelatedZones } from "@/codes/relatedZones";

import { createZone } from "../zones/factories";

const cove = createZone({ id: "cove", codeId: "paddling" });
const harbour = createZone({ id: "harbour", type: "harbour" });

it.each([
  ["the zone's codeId", { id: "paddling" }],
  ["type", { id: "boating", zoneTypes: ["seal"] }],
  ["zone id", { id: "boating", zoneIds: ["cove"] }],
  ["all three, once", { id: "paddling", zoneTypes: ["seal"], zoneIds: ["cove"] }],
])("relates a zone by %s", (_description, code) => {
  expect(groupRelatedZones(codeSchema.parse(code), [harbour, cove])).toEqual([
    { type: "seal", zones: [cove] },
  ]);
});
