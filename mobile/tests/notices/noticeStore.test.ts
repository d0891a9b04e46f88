import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";

import { setLanguage } from "@/i18n/i18n";
import {
  loadNotices,
  receiveNotices,
  resetNotices,
  syncNotices,
  useCurrentNotices,
} from "@/notices/noticeStore";

import { installTestServices } from "../support/services";

function createNotice(fields = {}) {
  return {
    id: "pups",
    titleEn: "Seal pups",
    titleCy: "Morloi bach",
    bodyEn: "Do not land.",
    bodyCy: "Peidiwch â glanio.",
    publishedAt: "2027-09-11T09:00:00Z",
    expiresAt: "2027-09-11T10:05:00Z",
    ...fields,
  };
}

function renderNoticeIds() {
  return renderHook(() => useCurrentNotices().map(({ id }) => id)).result;
}

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-09-11T10:00:00Z") });
  services = installTestServices();
  setLanguage("en");
  await resetNotices();
});

it("notifies a notice in the app's language", async () => {
  setLanguage("cy");

  await receiveNotices([createNotice()]);

  expect(services.notifications.shown).toMatchObject([
    { title: "Morloi bach", body: "Peidiwch â glanio.", channelId: "notices", path: "/notices" },
  ]);
});

it("notifies once when two polls deliver the same notice", async () => {
  await Promise.all([receiveNotices([createNotice()]), receiveNotices([createNotice()])]);

  expect(services.notifications.shown).toHaveLength(1);
});

it("does not notify again after a restart", async () => {
  await receiveNotices([createNotice()]);
  const storedText = await AsyncStorage.getItem("notices");
  await resetNotices();
  await AsyncStorage.setItem("notices", storedText);
  await loadNotices();

  await receiveNotices([createNotice()]);

  expect(services.notifications.shown).toHaveLength(1);
});

it("does not notify an expired notice", async () => {
  await receiveNotices([createNotice({ expiresAt: "2027-09-11T09:59:00Z" })]);

  expect(services.notifications.shown).toEqual([]);
});

it("lists a notice until it expires", async () => {
  await receiveNotices([createNotice()]);
  const noticeIds = renderNoticeIds();
  expect(noticeIds.current).toEqual(["pups"]);

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(noticeIds.current).toEqual([]);
});

it("drops a withdrawn notice", async () => {
  await receiveNotices([createNotice(), createNotice({ id: "terns" })]);

  await receiveNotices([createNotice({ id: "terns" })]);

  expect(renderNoticeIds().current).toEqual(["terns"]);
});

it("lists a notice without notifying it when registration is refused", async () => {
  services.pushChannel.register.mockResolvedValue(null);
  services.pushChannel.poll.mockImplementation(() => receiveNotices([createNotice()]));

  await syncNotices();

  expect(renderNoticeIds().current).toEqual(["pups"]);
  expect(services.notifications.shown).toEqual([]);
});
