export function useUnsentReportCount(): number {
  return 0;
}
