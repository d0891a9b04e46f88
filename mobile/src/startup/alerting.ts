import type { Unsubscribe } from "@/services/subscription";

export async function loadAlertingState(): Promise<void> {}
export function defineAlertingTasks(_hydrateStores: () => Promise<void>): void {}
export function startAlerting(): Unsubscribe[] {
  return [];
}
export async function runPeriodicAlerting(): Promise<void> {}
