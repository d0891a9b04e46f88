import type { Notice } from "@glannau/core/content/notice";

import type { Unsubscribe } from "./subscription";

interface PushMessage {
  /** Every current notice. One that is missing has been withdrawn. */
  notices: Notice[];
}

export type PushListener = (message: PushMessage) => Promise<void>;

export interface PushChannel {
  /** Resolves to the channel's token, or to null if registration is refused. */
  register(): Promise<string | null>;
  onMessage(listener: PushListener): Unsubscribe;
  /** Fetches the current message, and resolves once every listener has handled it. */
  poll(): Promise<void>;
}
