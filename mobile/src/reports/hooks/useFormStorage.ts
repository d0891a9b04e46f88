import { useEffect, useRef, useState } from "react";

import { logFailure } from "@/logging/logFailure";

import type { Report, ReportValues } from "../report";
import { deleteReport, discardEdit, pauseUpload, saveDraft, submitReport } from "../reportStore";

/** Each action resolves to true if it was stored. None rejects: a failure sets `saveStatus`. */
export interface FormStorage {
  saveStatus: "idle" | "saved" | "failed";
  saveValues: (values: ReportValues) => Promise<boolean>;
  submitValues: (values: ReportValues) => Promise<boolean>;
  /** Deletes a draft, or restores a submitted report. */
  discardValues: () => Promise<boolean>;
  /** Returns true once the values are submitted or discarded. Every later action does nothing. */
  isFinished: () => boolean;
}

/** Stores the form that opened `baseReport`, and pauses that report's upload while it is open. */
export function useFormStorage(baseReport: Report): FormStorage {
  const { localId } = baseReport;
  const [saveStatus, setSaveStatus] = useState<FormStorage["saveStatus"]>("idle");
  // The form stays mounted, and can be tapped or receive a fix, while it slides away.
  const isFinishedRef = useRef(false);

  useEffect(() => pauseUpload(localId), [localId]);

  async function runWrite(write: () => Promise<void>, isFinal: boolean): Promise<boolean> {
    if (isFinishedRef.current) return false;

    isFinishedRef.current = isFinal;
    try {
      await write();
      setSaveStatus(isFinal ? "idle" : "saved");
      return true;
    } catch (error) {
      logFailure("store the report form", error);
      if (isFinal) isFinishedRef.current = false;
      setSaveStatus("failed");
      return false;
    }
  }

  return {
    saveStatus,
    isFinished: () => isFinishedRef.current,
    saveValues: (values) => runWrite(() => saveDraft(baseReport, values), false),
    submitValues: (values) => runWrite(() => submitReport(baseReport, values), true),
    discardValues: () =>
      runWrite(
        () => (baseReport.status === "draft" ? deleteReport(localId) : discardEdit(baseReport)),
        true,
      ),
  };
}
