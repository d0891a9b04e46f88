import { Image } from "expo-image";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Linking } from "react-native";

import { getContent, setContent } from "@/content/contentStore";

import bundledContent from "../../assets/content/snapshot.json";
import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

const EXAMPLE_CAPTION = "Illustration of this kind of site, not the place itself";
const PHOTO = `/media/${"a".repeat(64)}`;

let services;

function updateSites(getSites) {
  return act(async () => setContent({ ...getContent(), sites: getSites(getContent().sites) }));
}

/** Home, which is mounted below the screen, has pictures too. */
function getSitePicture() {
  return screen.UNSAFE_getAllByType(Image).at(-1);
}

function publishPhoto() {
  const imageCredits = { [PHOTO]: { credit: "Test Editor", licence: "CC BY" } };
  return updateSites((sites) => sites.map((site) => ({ ...site, photos: [PHOTO], imageCredits })));
}

beforeEach(() => {
  setContent(bundledContent);
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
  services = installTestServices();
});

describe("the site list", () => {
  it("opens the phone's settings to sort by distance once location is denied", async () => {
    services.location.setPermission({ access: "denied" });
    await renderApp("/geology");

    fireEvent.press(screen.getByRole("button", { name: "Sort by distance" }));

    await waitFor(() => expect(services.dialogs.openSystemSettings).toHaveBeenCalledTimes(1));
  });

  it("clears a filter whose last site is removed", async () => {
    await renderApp("/geology");
    fireEvent.press(screen.getByRole("radio", { name: "Mills" }));

    await updateSites((sites) => sites.filter(({ category }) => category !== "mill"));

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  it("offers to report a new find when no site is published", async () => {
    await renderApp("/archaeology");

    await updateSites(() => []);

    expect(screen.getByText("No sites here yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Report a new find" })).toBeOnTheScreen();
  });
});

describe("Site Detail", () => {
  it.each([
    ["helvetia", "Illustration"],
    ["albion", EXAMPLE_CAPTION],
  ])("captions the picture of %s as %s", async (siteId, caption) => {
    await renderApp(`/sites/${siteId}`);

    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  it("replaces the illustration with an editor's photo and its credit", async () => {
    await renderApp("/sites/albion");

    await publishPhoto();

    expect(getSitePicture().props.source).toEqual({
      uri: `https://api.example.org${PHOTO}`,
    });
    expect(screen.getByText("Photo: Test Editor · CC BY")).toBeOnTheScreen();
  });

  it("restores the illustration's caption when the photo fails to load", async () => {
    await renderApp("/sites/albion");
    await publishPhoto();

    fireEvent(getSitePicture(), "error");

    expect(screen.getByText(EXAMPLE_CAPTION)).toBeOnTheScreen();
  });

  it("gives a six-figure grid reference", async () => {
    await renderApp("/sites/albion");

    expect(screen.getByText("SM 769 075")).toBeOnTheScreen();
  });

  it("gives an approximate position four figures and a note", async () => {
    await renderApp("/sites/uskmouth-footprints");

    expect(screen.getByText("ST 34 82")).toBeOnTheScreen();
    expect(screen.getByText(/^Approximate position/)).toBeOnTheScreen();
  });

  it.each([
    ["en", "https://coflein.gov.uk/en/site/272842/"],
    ["cy", "https://coflein.gov.uk/cy/safle/272842/"],
  ])("opens the Coflein record in %s", async (language, url) => {
    jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp("/sites/albion", { language });

    fireEvent.press(screen.getByRole("button", { name: /Coflein/ }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });

  it("has no Coflein link or condition report for a geology site without an NPRN", async () => {
    await renderApp("/sites/caerfai");

    expect(screen.getByRole("heading", { name: "Caerfai Bay" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Coflein|Report condition/ })).toBeNull();
  });

  it("shows no tide times outside Pembrokeshire", async () => {
    await renderApp("/sites/helvetia");

    expect(screen.getByText(/^Tide times are not available here yet/)).toBeOnTheScreen();
  });

  it("lists the firing range that a site lies in", async () => {
    await renderApp("/sites/green-bridge");

    expect(screen.getByRole("button", { name: /^Castlemartin.*Defence area/ })).toBeOnTheScreen();
  });

  it("shows the not-found screen for an unknown site", async () => {
    await renderApp("/sites/unknown");

    expect(screen.getByText("We can’t find that page")).toBeOnTheScreen();
  });
});
