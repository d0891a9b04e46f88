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
  /** True while picked or captured photos are not yet in `form.values`. */
  hasPendingPhotos: boolean;
  form: ReportFormState;
  storage: FormStorage;
}

interface FormExit {
  closeForm: () => void;
  deleteDraft: () => void;
}

/** Returns the actions that exit the form without submitting. Each confirms before it discards a change. */
export function useFormExit({
  baseReport,
  isNew,
  hasPendingPhotos,
  form,
  storage,
}: FormExitOptions): FormExit {
  const { t } = useTranslation();
  const isExitingRef = useRef(false);

  async function finishDraft(): Promise<boolean> {
    if (hasPendingPhotos && !(await confirmDiscard("photosPending"))) return false;

    if (!form.isEdited) {
      // Opening the photo library saves even an untouched form.
      if (isNew) await storage.discardValues();
      return true;
    }
    if (!(await storage.saveValues(form.values))) return confirmDiscard("saveFailed");

    showToast(t("reports.form.draftSaved"));
    return true;
  }

  async function finishEdit(): Promise<boolean> {
    const hasChanges = form.isEdited || hasPendingPhotos || baseReport.pendingEdit !== undefined;
    if (hasChanges && !(await confirmDiscard("unsubmittedEdit"))) return false;

    await storage.discardValues();
    return true;
  }

  async function finishDeletion(): Promise<boolean> {
    return (await confirmDeletion(baseReport)) && storage.discardValues();
  }

  /** Navigates back, once, if `finish` resolves to true. */
  async function exitForm(finish: () => Promise<boolean>): Promise<void> {
    if (isExitingRef.current || storage.isFinished()) return;

    isExitingRef.current = true;
    if (await finish()) navigateBack();
    else isExitingRef.current = false;
  }

  function closeForm(): void {
    const finish = baseReport.status === "draft" ? finishDraft : finishEdit;
    runUserAction("close the report form", exitForm(finish));
  }

  useHardwareBack(useIsFocused(), closeForm);
  return {
    closeForm,
    deleteDraft: () => runUserAction("delete a draft", exitForm(finishDeletion)),
  };
}
