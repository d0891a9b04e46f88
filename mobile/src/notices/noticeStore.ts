import { getLocalizedText } from "@glannau/core/content/localizedText";
import { type Notice, noticeSchema } from "@glannau/core/content/notice";
import { useSnapshot } from "valtio";
import { z } from "zod";

import { getLanguage } from "@/i18n/i18n";
import { logFailure } from "@/logging/logFailure";
import { checkIsOnline } from "@/network/connectionStore";
import { getServices } from "@/services/services";
import { createPersistentStore } from "@/storage/persistentStore";
import { createSerialQueue } from "@/storage/serialQueue";
import { useNow } from "@/ui/useNow";

/** Far more than can be current at once, so that a notice that returns is not notified twice. */
const MAX_NOTIFIED_ID_COUNT = 500;

const store = createPersistentStore(
  "notices",
  z.object({
    notices: z.array(noticeSchema).default([]),
    notifiedIds: z.array(z.string()).default([]),
    isPushRegistered: z.boolean().default(true),
  }),
);
const enqueueTask = createSerialQueue();

function isCurrent(notice: Notice, now: Date): boolean {
  return Date.parse(notice.expiresAt) > now.getTime();
}

async function notifyNotice(notice: Notice): Promise<void> {
  const isShown = await getServices().notifications.show({
    id: `notice-${notice.id}`,
    channelId: "notices",
    title: getLocalizedText(notice, "title", getLanguage()).text,
    body: getLocalizedText(notice, "body", getLanguage()).text,
    path: "/notices",
  });
  if (!isShown) return;
  await store.update({
    notifiedIds: [...store.state.notifiedIds, notice.id].slice(-MAX_NOTIFIED_ID_COUNT),
  });
}

export const loadNotices = store.load;
export const resetNotices = store.reset;

/** Replaces the stored notices with `notices`, and notifies each current one once. */
export function receiveNotices(notices: Notice[]): Promise<void> {
  return enqueueTask(async () => {
    const currentNotices = notices.filter((notice) => isCurrent(notice, new Date()));
    await store.update({ notices: currentNotices });
    if (!store.state.isPushRegistered) return;

    for (const notice of currentNotices) {
      if (!store.state.notifiedIds.includes(notice.id)) await notifyNotice(notice);
    }
  });
}

/** Registers with the push channel, stores whether that succeeded, and returns it. */
export async function registerPushChannel(): Promise<boolean> {
  let isPushRegistered = false;
  try {
    isPushRegistered = (await getServices().pushChannel.register()) !== null;
  } catch (error) {
    logFailure("register the push channel", error);
  }
  if (isPushRegistered !== store.state.isPushRegistered) await store.update({ isPushRegistered });
  return isPushRegistered;
}

/** Polls even if registration fails, so that notices are still listed in the app. */
export async function syncNotices(): Promise<void> {
  await registerPushChannel();
  if (await checkIsOnline()) await getServices().pushChannel.poll();
}

export function useIsPushRegistered(): boolean {
  return useSnapshot(store.state).isPushRegistered;
}

/** Returns the notices that have not expired, newest first. */
export function useCurrentNotices(): Notice[] {
  const now = useNow();
  const { notices } = useSnapshot(store.state);
  return notices
    .filter((notice) => isCurrent(notice, now))
    .map((notice) => ({ ...notice }))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}
