import type { Unsubscribe } from "@/services/subscription";

export async function loadCachedContent(): Promise<void> {}
export async function clearCachedContent(): Promise<void> {}
export function startContentSync(): Unsubscribe[] {
  return [];
}
