import { fetchNotices } from "@/notices/fetchNotices";
import type { PushChannel, PushListener } from "@/services/pushChannel";

import { nativeNotifications } from "./notifications";

/** Polling needs no address for this phone, so the token never leaves it. */
const LOCAL_TOKEN = "local-polling";

const listeners = new Set<PushListener>();

/** Remote push needs Apple's or Google's service, so this channel polls `GET /notices` instead. */
export const pollingPushChannel: PushChannel = {
  register: async () => ((await nativeNotifications.isPermitted()) ? LOCAL_TOKEN : null),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async poll() {
    const notices = await fetchNotices();
    await Promise.all([...listeners].map((listener) => listener({ notices })));
  },
};
