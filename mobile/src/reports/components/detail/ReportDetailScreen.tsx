import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { DetailScreen } from "@/ui/DetailScreen";
import { navigateBack } from "@/ui/navigateBack";
import { runUserAction } from "@/ui/toast";

import { confirmDeletion } from "../../confirmations";
import { useReportTitle } from "../../hooks/useReportTitle";
import type { Report } from "../../report";
import { openReportForm } from "../../reportRoutes";
import { deleteReport, pauseUpload, useReports } from "../../reportStore";
import { FindsAdviceLink } from "../FindsAdviceLink";
import { ReportNotFound } from "../ReportNotFound";
import { ReportPicture } from "../ReportPicture";
import { ReportFields } from "./ReportFields";
import { ReportHeading } from "./ReportHeading";
import { StatusCard } from "./StatusCard";

export function ReportDetailScreen({ localId }: { localId: string }): ReactElement {
  const { t } = useTranslation();
  const getTitle = useReportTitle();
  // Shown while the screen slides away after a deletion, in place of the not-found state.
  const [deletedReport, setDeletedReport] = useState<Report>();
  const report = useReports().find((candidate) => candidate.localId === localId) ?? deletedReport;
  if (report === undefined) return <ReportNotFound />;

  const { status } = report;
  const isEditable = status !== "uploading" && status !== "sent";
  const openForm = (): void => openReportForm(localId);

  async function deleteAfterConfirmation(shownReport: Report): Promise<void> {
    if (!(await confirmDeletion(shownReport))) return;

    setDeletedReport(shownReport);
    await deleteReport(localId);
    navigateBack();
  }

  function handleDeletePress(shownReport: Report): void {
    // The dialog says that the report is unsent, which must stay true while it is open.
    const resumeUpload = pauseUpload(localId);
    runUserAction("delete a report", deleteAfterConfirmation(shownReport).finally(resumeUpload));
  }

  return (
    <DetailScreen
      title={getTitle(report)}
      picture={<ReportPicture report={report} style={styles.picture} />}
      footer={
        isEditable && <Button icon="pencil-outline" label={t("common.edit")} onPress={openForm} />
      }
    >
      <ReportHeading report={report} />
      {report.pendingEdit && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          message={t("reports.detail.pendingEdit")}
          action={{ label: t("reports.detail.reviewChanges"), onPress: openForm }}
        />
      )}
      <StatusCard report={report} />
      {report.type === "archaeology" && <FindsAdviceLink />}
      <ReportFields report={report} />
      {status !== "uploading" && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t("reports.detail.delete")}
          onPress={() => handleDeletePress(report)}
          style={styles.deleteButton}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 13 / 9 },
  deleteButton: { marginTop: 8 },
});
