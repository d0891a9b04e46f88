import { defineScreen } from "../support/defineScreen";

function scrollToHeading(page, name, block = "center") {
  return page
    .getByRole("heading", { name })
    .evaluate((heading, options) => heading.scrollIntoView(options), { block });
}

defineScreen("codes", { path: "/codes" });
defineScreen("code", { path: "/codes/paddling" });
defineScreen("code-disturbance", {
  path: "/codes/wildlife-watching",
  prepare: (page, t) => scrollToHeading(page, t("codes.disturbance.title")),
});
defineScreen("code-end", {
  path: "/codes/shore-walking",
  prepare: (page, t) => scrollToHeading(page, t("codes.relatedZones")),
});
defineScreen("code-related-zones", {
  path: "/codes/shore-walking",
  prepare: (page, t) => page.getByRole("button", { name: t("zones.types.seal.name") }).click(),
});
defineScreen("who-to-call", { path: "/who-to-call" });
defineScreen("who-to-call-contacts", {
  path: "/who-to-call",
  prepare: (page, t) => scrollToHeading(page, t("codes.call.groups.injuredAnimal.title"), "start"),
});
defineScreen("who-to-call-no-fix", { path: "/who-to-call", device: { position: null } });
defineScreen("who-to-call-location-denied", {
  path: "/who-to-call",
  device: { locationPermission: "denied" },
});
