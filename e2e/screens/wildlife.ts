import { updateDevice } from "../support/app";
import { defineScreen } from "../support/defineScreen";

function scrollToHeading(key) {
  return (page, t) =>
    page.getByRole("heading", { name: t(key) }).evaluate((element) => {
      element.style.scrollMarginTop = "110px";
      element.scrollIntoView();
    });
}

function enterQuery(query) {
  return (page) => page.getByRole("searchbox").fill(query);
}

/** Takes the first `stepCount` steps of describing an oystercatcher. */
function answerQuestions(stepCount) {
  const steps = [
    ["radio", "kinds.wader"],
    ["radio", "settings.beach"],
    ["radio", "sizeClasses.medium"],
    ["checkbox", "colours.black"],
    ["checkbox", "colours.orange"],
    ["button", "showMatches"],
  ];
  return async (page, t) => {
    for (const [role, key] of steps.slice(0, stepCount)) {
      await page.getByRole(role, { name: t(`wildlife.identify.${key}`) }).click();
    }
  };
}

defineScreen("wildlife-list", { path: "/wildlife" });
defineScreen("wildlife-search", { path: "/wildlife", prepare: enterQuery("cranc") });
defineScreen("wildlife-no-results", { path: "/wildlife", prepare: enterQuery("zebra") });
defineScreen("wildlife-filtered-out", {
  path: "/wildlife?thisMonth=true",
  prepare: enterQuery("palod"),
});

defineScreen("species-detail", { path: "/species/puffin" });
defineScreen("species-hazard", { path: "/species/american-lobster" });
defineScreen("species-season", {
  path: "/species/puffin",
  prepare: scrollToHeading("wildlife.detail.whenToLook"),
});
defineScreen("species-localities", {
  path: "/species/puffin",
  prepare: scrollToHeading("wildlife.detail.whereToSee"),
});
defineScreen("species-records", {
  path: "/species/grey-seal",
  device: { position: null },
  prepare: async (page, t) => {
    const records = [
      { gridReference: "SM70", observedOn: "2027-09-09", count: 14, recordsCentreId: "wwbic" },
      { gridReference: "SM72", observedOn: "2027-08-30", count: null, recordsCentreId: "wwbic" },
    ];
    const apiBaseUrl = await page.evaluate(() => window.simulatedDevice.apiBaseUrl);
    await page.route(`${apiBaseUrl}/**`, (route) => route.fulfill({ json: { records } }));
    await updateDevice(page, {
      serverMode: "real",
      position: { lat: 51.7305, lon: -5.1955, accuracyM: 8 },
    });
    await scrollToHeading("wildlife.detail.recentRecords")(page, t);
  },
});
defineScreen("species-picture", { path: "/species/oystercatcher/picture" });
defineScreen("species-comparison", { path: "/species/guillemot/compare?otherId=razorbill" });

defineScreen("identify-kind", { path: "/identify" });
defineScreen("identify-setting", { path: "/identify", prepare: answerQuestions(1) });
defineScreen("identify-size", { path: "/identify", prepare: answerQuestions(2) });
defineScreen("identify-colours", { path: "/identify", prepare: answerQuestions(5) });
defineScreen("identify-results", { path: "/identify", prepare: answerQuestions(6) });
defineScreen("identify-answers", {
  path: "/identify",
  prepare: async (page, t) => {
    await answerQuestions(6)(page, t);
    await scrollToHeading("wildlife.identify.yourAnswers")(page, t);
  },
});
defineScreen("identify-no-matches", {
  path: "/identify",
  prepare: async (page, t) => {
    for (let questionIndex = 0; questionIndex < 4; questionIndex++) {
      await page.getByRole("button", { name: t("wildlife.identify.skip") }).click();
    }
  },
});

defineScreen("invasives-list", { path: "/invasives" });
defineScreen("invasives-no-location", {
  path: "/invasives",
  device: { locationPermission: "denied" },
});
defineScreen("invasives-advice", {
  path: "/invasives",
  prepare: scrollToHeading("wildlife.invasives.ifYouFindOne"),
});
defineScreen("invasives-areas", {
  path: "/invasives",
  prepare: (page, t) =>
    page.getByRole("button", { name: t("wildlife.invasives.nearestArea") }).click(),
});
