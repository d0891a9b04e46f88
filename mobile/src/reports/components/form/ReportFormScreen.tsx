import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { getContent } from "@/content/contentStore";
import { getPreferences } from "@/preferences/preferencesStore";

import { createInitialValues, type NewReportParams } from "../../form/formValues";
import { createDraft } from "../../queue/transitions";
import type { Report } from "../../report";
import { reportRepository } from "../../reportStore";
import { ReportDetailScreen } from "../detail/ReportDetailScreen";
import { ReportNotFound } from "../ReportNotFound";
import { ReportForm } from "./ReportForm";

interface ReportFormScreenProps extends NewReportParams {
  /** The report to edit. Without it, the form starts a new one. */
  localId?: string;
}

function getBaseReport({ localId, ...params }: ReportFormScreenProps): Report | undefined {
  if (localId !== undefined) return reportRepository.findReport(localId);

  const now = new Date();
  return createDraft(
    randomUUID(),
    createInitialValues(params, getContent(), getPreferences(), now),
    now,
  );
}

export function ReportFormScreen(props: ReportFormScreenProps): ReactElement {
  const [baseReport] = useState(() => getBaseReport(props));
  if (baseReport === undefined) return <ReportNotFound />;

  const isReadOnly = baseReport.status === "sent" && baseReport.pendingEdit === undefined;
  if (isReadOnly) return <ReportDetailScreen localId={baseReport.localId} />;
  return <ReportForm baseReport={baseReport} isNew={props.localId === undefined} />;
}
