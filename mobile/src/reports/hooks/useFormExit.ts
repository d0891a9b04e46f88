import { useIsFocused } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/ui/navigateBack";
import { runUserAction, showToast } from "@/ui/toast";
import { useHardwareBack } from "@/ui/useHardwareBack";

import { confirmDeletion, confirmDiscard } from "../confirmations";
import type { Report } from "../report";
import type { FormStorage } from "./useFormStorage";
import type { ReportFormState } from "./useReportForm";

interface FormExitOptions {
  baseReport: Report;
  isNew: boolean;
  form: ReportFormState;
  storage: FormStorage;
}

interface FormExit {
  closeForm: () => void;
  deleteDraft: () => void;
}

/** Returns the ways to leave the form without submitting. Neither loses a change without asking. */
export function useFormExit({ baseReport, isNew, form, storage }: FormExitOptions): FormExit {
  const { t } = useTranslation();
  const isLeavingRef = useRef(false);

  async function finishDraft(): Promise<boolean> {
    if (!form.isEdited) {
      // Opening the photo library saves even an untouched form.
      if (isNew) await storage.discardValues();
      return true;
    }
    if (!(await storage.saveValues(form.values))) return confirmDiscard(baseReport);

    showToast(t("reports.form.draftSaved"));
    return true;
  }

  async function finishEdit(): Promise<boolean> {
    const hasChanges = form.isEdited || baseReport.pendingEdit !== undefined;
    if (hasChanges && !(await confirmDiscard(baseReport))) return false;

    await storage.discardValues();
    return true;
  }

  async function finishDeletion(): Promise<boolean> {
    return (await confirmDeletion(baseReport)) && storage.discardValues();
  }

  /** Goes back, once, if `finish` resolves to true. */
  async function leaveForm(finish: () => Promise<boolean>): Promise<void> {
    if (isLeavingRef.current || storage.isFinished()) return;

    isLeavingRef.current = true;
    if (await finish()) navigateBack();
    else isLeavingRef.current = false;
  }

  function closeForm(): void {
    const finish = baseReport.status === "draft" ? finishDraft : finishEdit;
    runUserAction("close the report form", leaveForm(finish));
  }

  useHardwareBack(useIsFocused(), closeForm);
  return {
    closeForm,
    deleteDraft: () => runUserAction("delete a draft", leaveForm(finishDeletion)),
  };
}
