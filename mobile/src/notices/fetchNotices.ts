import { type Notice, noticesResponseSchema } from "@glannau/core/content/notice";
import { SECOND_MS } from "@glannau/core/time/durations";

import { requestJson } from "@/network/apiClient";

const NOTICES_TIMEOUT_MS = 10 * SECOND_MS;

export async function fetchNotices(): Promise<Notice[]> {
  const request = { path: "/notices", timeoutMs: NOTICES_TIMEOUT_MS };
  return (await requestJson(request, noticesResponseSchema)).notices;
}
