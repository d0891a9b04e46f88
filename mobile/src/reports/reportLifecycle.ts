import type { Unsubscribe } from "@/services/subscription";

export async function loadReports(): Promise<void> {}
export async function processReportQueue(): Promise<void> {}
export function startReportQueue(): Unsubscribe[] {
  return [];
}
