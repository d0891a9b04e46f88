import { validateReport } from "@glannau/core/reports/validation";
import { useFormik } from "formik";
import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { runInBackground } from "@/logging/logFailure";

import { getErrorMessage } from "../errorMessages";
import { isConsentInvalidated } from "../form/formValues";
import { getFormValues, getRequestFields, type Report, type ReportValues } from "../report";

/** Translated messages, by the field names of `validateReport`, and `subject` for the picker. */
export type FieldMessages = Partial<Record<string, string>>;

export interface ReportFormState {
  values: ReportValues;
  /** Empty until the first submission, and from then on current with `values`. */
  errors: FieldMessages;
  /** True once the user has changed a value. */
  isEdited: boolean;
  changeValues: (changes: Partial<ReportValues>) => void;
  /** Like `changeValues`, for values that the user did not enter, such as a GPS fix. */
  prefillValues: (changes: Partial<ReportValues>) => void;
  /** Calls `onSubmit` if the values are valid. Resolves to their errors. */
  submitForm: () => Promise<FieldMessages>;
}

function getFieldMessages(values: ReportValues, t: TFunction): FieldMessages {
  const messages: FieldMessages = {};
  for (const [field, code] of Object.entries(
    validateReport(getRequestFields(values), new Date()),
  )) {
    const isPickerSkipped = code === "photoOrNotesRequired" && !values.isUnidentified;
    if (isPickerSkipped) messages.subject = t("reports.subject.speciesRequired");
    else messages[field] = getErrorMessage(code, t);
  }
  return messages;
}

export function useReportForm(
  baseReport: Report,
  onSubmit: (values: ReportValues) => Promise<void>,
): ReportFormState {
  const { t } = useTranslation();
  const { areas } = useContent();
  const [initialValues] = useState(() => getFormValues(baseReport));
  const [isEdited, setIsEdited] = useState(false);
  const { values, errors, submitCount, setFieldValue, submitForm, validateForm } = useFormik({
    initialValues,
    validate: (currentValues) => getFieldMessages(currentValues, t),
    // Formik would validate each field of a change against the old values of the others.
    validateOnChange: false,
    onSubmit,
  });

  useEffect(() => {
    if (submitCount > 0) runInBackground("validate the report", validateForm(values));
  }, [values, submitCount, validateForm]);

  function prefillValues(changes: Partial<ReportValues>): void {
    const consentChange = isConsentInvalidated(values, changes, areas) ? { consent: false } : {};
    for (const [field, value] of Object.entries({ ...changes, ...consentChange })) {
      runInBackground("set a report field", setFieldValue(field, value));
    }
  }

  return {
    values,
    errors: errors as FieldMessages,
    isEdited,
    prefillValues,
    changeValues(changes) {
      setIsEdited(true);
      prefillValues(changes);
    },
    async submitForm() {
      await submitForm();
      return (await validateForm()) as FieldMessages;
    },
  };
}
