import { Image } from "expo-image";
import { act, fireEvent, screen, waitFor, within } from "expo-router/testing-library";

import { getContent, setContent } from "@/content/contentStore";
import { updatePreferences } from "@/preferences/preferencesStore";

import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";
import { createSpecies } from "./createSpecies";

const PHOTO = `/media/${"a".repeat(64)}`;
const RECORD = {
  gridReference: "SM70",
  observedOn: "2027-09-09",
  count: 14,
  recordsCentreId: "wwbic",
};
const RECORDS_HEADING = { name: "Recent records nearby" };

const bundledContent = getContent();

beforeEach(() => setContent(bundledContent));

/** Opens the grey seal near Marloes, and returns once the server's one record shows. */
async function renderNearbyRecords() {
  const fetchRecords = jest.fn(async (_url) => Response.json({ records: [RECORD] }));
  const { location } = installTestServices({
    fetch: (url) =>
      url.includes("/records")
        ? fetchRecords(url)
        : Promise.reject(new TypeError("Network request failed")),
  });
  location.emitFix({ lat: 51.73251, lon: -5.25049 });
  await renderApp("/species/grey-seal");
  await screen.findByRole("heading", RECORDS_HEADING);
  return { fetchRecords, location };
}

it("acceptance check 2: an open Species Detail re-renders in Welsh", async () => {
  installTestServices();
  await renderApp("/species/puffin");
  expect(screen.getByText("Pale face under a black cap")).toBeOnTheScreen();

  await act(() => updatePreferences({ language: "cy" }));

  expect(screen.getByRole("heading", { name: "Nodweddion adnabod" })).toBeOnTheScreen();
  expect(screen.getByText("Wyneb golau o dan gap du")).toBeOnTheScreen();
});

it("marks English facts that stand in for missing Welsh ones", async () => {
  installTestServices();
  await renderApp("/species/puffin", { language: "cy" });

  await act(async () =>
    setContent({
      ...bundledContent,
      species: [createSpecies({ factsEn: "It nests in a burrow." })],
    }),
  );

  expect(screen.getByText("It nests in a burrow. (EN)")).toBeOnTheScreen();
});

it("shows an editor's photograph, with its credit, as well as the illustration", async () => {
  const puffin = createSpecies({
    photos: [PHOTO],
    imageCredits: { [PHOTO]: { credit: "Test Photographer", licence: "CC BY 4.0" } },
  });
  installTestServices();
  await renderApp("/species/puffin");

  await act(async () => setContent({ ...bundledContent, species: [puffin] }));

  expect(screen.getByRole("button", { name: "Enlarge the picture" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Enlarge photo 1" })).toBeOnTheScreen();
  expect(screen.getByText("Photo: Test Photographer · CC BY 4.0")).toBeOnTheScreen();
});

it("leads with an editor's photograph on the card", async () => {
  installTestServices();
  await renderApp("/wildlife");

  await act(async () =>
    setContent({ ...bundledContent, species: [createSpecies({ photos: [PHOTO] })] }),
  );

  const card = await screen.findByRole("button", { name: /^Puffin/ });
  expect(within(card).UNSAFE_getByType(Image).props.source).toEqual({
    uri: `https://api.example.org${PHOTO}`,
  });
});

it("offers a retry when a full-screen photograph fails to load", async () => {
  installTestServices();
  await renderApp("/species/puffin/picture?photoIndex=0");
  await act(async () =>
    setContent({ ...bundledContent, species: [createSpecies({ photos: [PHOTO] })] }),
  );

  fireEvent(screen.getByLabelText("Puffin"), "error", { nativeEvent: { error: "Offline" } });

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("gives no season caveat to a candidate that has no months", async () => {
  const puffin = createSpecies({ traits: { kinds: ["diving-bird"] }, months: [] });
  installTestServices();
  await renderApp("/identify");
  await act(async () => setContent({ ...bundledContent, species: [puffin] }));

  fireEvent.press(screen.getByRole("radio", { name: "Diving seabird" }));
  for (let skipCount = 0; skipCount < 3; skipCount += 1) {
    fireEvent.press(screen.getByRole("button", { name: "Not sure, skip" }));
  }

  expect(screen.getByRole("button", { name: /^Puffin/ })).not.toHaveTextContent(/Less often seen/);
});

it("lists only the chosen group", async () => {
  installTestServices();
  await renderApp("/wildlife");
  await screen.findByText("Chough");

  fireEvent.press(screen.getByRole("radio", { name: "Mammals" }));

  expect(await screen.findByText("Bottlenose dolphin")).toBeOnTheScreen();
  expect(screen.queryByText("Chough")).toBeNull();
});

it("says when a species is not in the guide", async () => {
  installTestServices();

  await renderApp("/species/great-auk");

  expect(screen.getByRole("heading", { name: "We can’t find that page" })).toBeOnTheScreen();
});

it("lists a nearby record with its date and count", async () => {
  await renderNearbyRecords();

  expect(
    screen.getByLabelText(/^9 September 2027, Grid square SM70, Count: 14,/),
  ).toBeOnTheScreen();
});

it("asks for nearby records with the position rounded to about 1 km", async () => {
  const { fetchRecords } = await renderNearbyRecords();

  expect(fetchRecords).toHaveBeenLastCalledWith(
    "https://api.example.org/records?speciesId=grey-seal&lat=51.73&lon=-5.25",
  );
});

it.each([
  ["a server error", async () => new Response("", { status: 500 })],
  [
    "a Wi-Fi login page",
    async () => new Response("<html>", { headers: { "content-type": "text/html" } }),
  ],
  ["a network failure", () => Promise.reject(new TypeError("Network request failed"))],
])("hides nearby records without a message after %s", async (_description, sendResponse) => {
  const { fetchRecords, location } = await renderNearbyRecords();
  fetchRecords.mockImplementation(sendResponse);

  await act(async () => location.emitFix({ lat: 51.8, lon: -5.0 }));

  await waitFor(() => expect(screen.queryByRole("heading", RECORDS_HEADING)).not.toBeOnTheScreen());
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("heading", { name: "Grey seal" })).toBeOnTheScreen();
});
