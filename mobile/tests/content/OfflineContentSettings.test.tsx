import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { OfflineContentSettings } from "@/content/components/OfflineContentSettings";
import { clearCachedContent, loadCachedContent } from "@/content/contentLifecycle";
import { syncContent } from "@/content/contentSync";
import { checkIsOnline } from "@/network/connectionStore";

import { installTestServices } from "../support/services";
import {
  createContentResponse,
  createJpegResponse,
  createPhotoContentResponse,
  waitForAbort,
} from "./support";

let services;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date("2027-09-11T08:41:00Z"),
    doNotFake: ["queueMicrotask", "nextTick"],
  });
  jest.spyOn(console, "warn").mockImplementation(() => {});
  services = installTestServices();
  await clearCachedContent();
  await loadCachedContent();
});

async function renderAfterSync(response = createPhotoContentResponse()) {
  services.fetch.mockResolvedValueOnce(response);
  await syncContent();
  await checkIsOnline();
  services.fetch.mockImplementation(async () => createJpegResponse());
  render(<OfflineContentSettings />);
  await act(async () => {});
}

function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole("button", { name }));
    await jest.advanceTimersByTimeAsync(0);
  });
}

function createTideEvent(portId, time) {
  return { id: portId, portId, time, type: "high", heightM: 4.2 };
}

it("shows when the guide was updated and checked", async () => {
  await renderAfterSync();

  expect(screen.getByText("Guide updated 1 February 2027")).toBeOnTheScreen();
  expect(screen.getByText("Last checked: Today, 09:41")).toBeOnTheScreen();
});

it.each([
  ["2028-06-30T23:30:00Z", /until 1 July 2028/],
  ["2027-09-10T12:00:00Z", /Ended on 10 September 2027/],
])("shows the end of the shortest tide table, %s", async (time, expectedText) => {
  const tideEvents = [
    createTideEvent("fishguard", "2029-01-01T00:00:00Z"),
    createTideEvent("milford-haven", time),
  ];

  await renderAfterSync(createContentResponse({ tideEvents }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("offers no download when no picture is missing", async () => {
  await renderAfterSync(createPhotoContentResponse([]));

  expect(screen.getByText(/Nothing to download/)).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});

it("gives the size but no button while offline", async () => {
  services.network.setConnected(false);

  await renderAfterSync();

  expect(screen.getByText("2 pictures · 600 KB")).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});

it("shows progress, and keeps the finished picture after Cancel", async () => {
  await renderAfterSync();
  services.fetch.mockResolvedValueOnce(createJpegResponse()).mockImplementationOnce(waitForAbort);

  await pressButton("Download");
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
  await pressButton("Cancel the download");

  expect(screen.getByText("1 picture · 300 KB")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Download" })).toBeOnTheScreen();
});

it("continues past a refused picture, and completes on Retry", async () => {
  await renderAfterSync();
  services.fetch.mockResolvedValueOnce(new Response("", { status: 500 }));

  await pressButton("Download");
  expect(screen.getByText("1 picture · 300 KB")).toBeOnTheScreen();
  await pressButton("Retry");

  expect(screen.getByText("Ready for offline use")).toBeOnTheScreen();
});
