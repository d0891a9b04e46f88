import type { Unsubscribe } from "./subscription";

/** Connection state is a hint: a connected phone may still fail to reach the server. */
export interface NetworkService {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
