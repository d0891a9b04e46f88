import { act, fireEvent, screen } from "expo-router/testing-library";

import { getContent, setContent } from "@/content/contentStore";

import bundledContent from "../../assets/content/snapshot.json";
import { renderApp } from "../support/renderApp";
import { installTestServices } from "../support/services";

function getTideLabels() {
  return screen.queryAllByLabelText(/^(High|Low) water,/).map((row) => row.props["aria-label"]);
}

function selectOption(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

beforeEach(() => {
  setContent(bundledContent);
  installTestServices();
  jest.useFakeTimers({ now: new Date("2027-09-11T08:41:00Z") });
});

it("acceptance check 9: shows a port's highs and lows for tomorrow, sorted by time", async () => {
  await renderApp("/tides");

  selectOption("Fishguard");
  selectOption("Sunday 12 September");

  expect(getTideLabels()).toEqual([
    "Low water, 00:35, 1.8 m",
    "High water, 06:14, 3.6 m",
    "Low water, 12:36, 1.9 m",
    "High water, 18:25, 4.0 m",
  ]);
});

it("updates the present level when the tide turns", async () => {
  jest.setSystemTime(new Date("2027-09-11T09:17:30Z"));
  await renderApp("/tides?portId=milford-haven");
  expect(screen.getByText("Now, falling")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("Now, rising")).toBeOnTheScreen();
});

it("limits the back swipe to the screen edge, so that a drag along the curve stays on Tides", async () => {
  await renderApp("/tides");

  expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
});

it("gives sunrise and sunset in local time", async () => {
  await renderApp("/tides?portId=milford-haven");

  expect(screen.getByLabelText("Sunrise: 06:48")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sunset: 19:44")).toBeOnTheScreen();
});

it("opens the first port and today for an invalid link", async () => {
  await renderApp("/tides?portId=cardiff&date=2027-13-45");

  expect(screen.getByRole("radio", { name: "Milford Haven" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Saturday 11 September" })).toBeChecked();
});

it("shows no tides for the rest of Wales", async () => {
  await renderApp("/tides");

  selectOption("Elsewhere in Wales");

  expect(screen.getByText("Not available here yet")).toBeOnTheScreen();
  expect(getTideLabels()).toEqual([]);
});

it("opens a port from the list for the rest of Wales", async () => {
  await renderApp("/tides");
  selectOption("Elsewhere in Wales");

  fireEvent.press(screen.getByRole("button", { name: "Fishguard" }));

  expect(screen.getByRole("radio", { name: "Fishguard" })).toBeChecked();
});

it("leads from a day without rows to a day that has them", async () => {
  await renderApp("/tides?date=2040-01-01");
  expect(screen.getByText("No tide times for this day")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Go to a day with tide times" }));

  expect(getTideLabels()).toHaveLength(4);
});

it("shows an empty state when no port is published", async () => {
  await renderApp("/tides");

  await act(async () => setContent({ ...getContent(), tidePorts: [] }));

  expect(screen.getByText("No tide times yet")).toBeOnTheScreen();
});
