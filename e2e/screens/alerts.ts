import { defineScreen } from "../support/defineScreen";

const NOTICE = {
  id: "pups",
  titleEn: "Seal pups below the Deer Park",
  titleCy: "Morloi bach islaw Parc y Ceirw",
  bodyEn: "Pups are on the beaches. Please don’t land there, and keep dogs on a lead.",
  bodyCy: "Mae morloi bach ar y traethau. Peidiwch â glanio yno, a chadwch gŵn ar dennyn.",
  zoneId: "marloes-seals",
  publishedAt: "2027-09-10T09:00:00Z",
  expiresAt: "2027-09-30T23:00:00Z",
};

const PROBLEM_DEVICES = {
  "services-off": { areLocationServicesOn: false },
  denied: { locationPermission: "denied" },
  approximate: { isLocationPrecise: false },
  "notifications-refused": { notificationPermission: "denied" },
  "while-using": { locationPermission: "whileUsing" },
  "push-failed": { canRegisterPush: false },
} as const;

for (const [name, device] of Object.entries(PROBLEM_DEVICES)) {
  defineScreen(`alerts-${name}-settings`, { path: "/settings", device });
  defineScreen(`alerts-${name}-map`, { path: "/map", device });
}

defineScreen("alerts-switches", {
  path: "/settings",
  prepare: (page, t) =>
    page
      .getByRole("switch", { name: t("zones.types.seal.name") })
      .evaluate((element) => element.scrollIntoView({ block: "center" })),
});

defineScreen("alerts-home", {
  device: { position: { lat: 51.7305, lon: -5.2454, accuracyM: 8 }, testNotices: [NOTICE] },
});

defineScreen("notices", { path: "/notices", device: { testNotices: [NOTICE] } });

defineScreen("notices-empty", { path: "/notices" });
