import { router } from "expo-router";

export function openNewReport(): void {
  router.navigate("/report/new");
}

export function openReportForm(localId: string): void {
  router.navigate({ pathname: "/report/new", params: { localId } });
}

export function openReportDetail(localId: string): void {
  router.navigate({ pathname: "/report/[id]", params: { id: localId } });
}

export function returnToMyReports(): void {
  router.dismissTo("/reports");
}
