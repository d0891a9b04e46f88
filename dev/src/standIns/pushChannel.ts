import type { Notice } from "@glannau/core/content/notice";
import { DAY_MS } from "@glannau/core/time/durations";

import { fetchNotices } from "@/notices/fetchNotices";
import type { PushChannel, PushListener } from "@/services/pushChannel";

import { device } from "../device";

const FIXED_TOKEN = "dev-push-token";

const listeners = new Set<PushListener>();
let serverNotices: Notice[] = [];

async function emitMessage(): Promise<void> {
  const notices = [...device.testNotices.map((notice) => ({ ...notice })), ...serverNotices];
  await Promise.all([...listeners].map((listener) => listener({ notices })));
}

/** Delivers the panel's test notices together with the server's. */
export const fakePushChannel: PushChannel = {
  async register() {
    const isAccepted = device.canRegisterPush && device.notificationPermission === "granted";
    return isAccepted ? FIXED_TOKEN : null;
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async poll() {
    serverNotices = await fetchNotices();
    await emitMessage();
  },
};

export function sendTestNotice(): Promise<void> {
  device.testNotices.push({
    id: crypto.randomUUID(),
    titleEn: "Test notice: seal pups at Marloes",
    titleCy: "Bwletin prawf: morloi bach ym Marloes",
    bodyEn: "Pups are on the beaches below the Deer Park. Please don’t land there.",
    bodyCy: "Mae morloi bach ar y traethau islaw Parc y Ceirw. Peidiwch â glanio yno.",
    zoneId: "marloes-seals",
    publishedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
  });
  return emitMessage();
}

export function withdrawTestNotices(): Promise<void> {
  device.testNotices = [];
  return emitMessage();
}
