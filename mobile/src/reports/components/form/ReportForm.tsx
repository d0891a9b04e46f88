import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { runInBackground } from "@/logging/logFailure";
import { updatePreferences } from "@/preferences/preferencesStore";
import { Button } from "@/ui/Button";
import { FieldError } from "@/ui/FieldError";
import { ScrollScreen } from "@/ui/Screen";
import { runUserAction } from "@/ui/toast";

import { useErrorScroll } from "../../hooks/useErrorScroll";
import { useFormExit } from "../../hooks/useFormExit";
import { useFormStorage } from "../../hooks/useFormStorage";
import { usePhotoAttachment } from "../../hooks/usePhotoAttachment";
import { useReportForm } from "../../hooks/useReportForm";
import type { Report, ReportValues } from "../../report";
import { returnToMyReports } from "../../reportRoutes";
import { ConditionSection } from "./ConditionSection";
import { ConsentSection } from "./ConsentSection";
import { ContactSection } from "./ContactSection";
import { FormHeader } from "./FormHeader";
import { LocationSection } from "./LocationSection";
import { NotesSection } from "./NotesSection";
import { PhotosSection } from "./PhotosSection";
import { SubjectSection } from "./SubjectSection";
import { TypeChips } from "./TypeChips";

interface ReportFormProps {
  /** The report as it was when the form opened. */
  baseReport: Report;
  /** True if `baseReport` is not stored yet. */
  isNew: boolean;
}

export function ReportForm({ baseReport, isNew }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [shouldSaveContact, setShouldSaveContact] = useState(false);
  const storage = useFormStorage(baseReport);

  async function submitValues(values: ReportValues): Promise<void> {
    if (!(await storage.submitValues(values))) return;

    const contactDetails = {
      contactName: values.contactName.trim(),
      contactEmail: values.contactEmail.trim(),
    };
    if (shouldSaveContact)
      runInBackground("save contact details", updatePreferences(contactDetails));
    runInBackground("play a haptic", notificationAsync(NotificationFeedbackType.Success));
    returnToMyReports();
  }

  const form = useReportForm(baseReport, submitValues);
  const attachment = usePhotoAttachment(form, storage);
  const { closeForm, deleteDraft } = useFormExit({
    baseReport,
    isNew,
    hasPendingPhotos: attachment.isBusy,
    form,
    storage,
  });
  const { scrollRef, contentRef, registerSection, scrollToFirstError } = useErrorScroll();
  const isDraft = baseReport.status === "draft";
  const submitLabel = t(isDraft ? "reports.form.submit" : "reports.form.saveChanges");

  const saveValues = useEffectEvent(storage.saveValues);
  useEffect(() => {
    if (form.isEdited) runInBackground("save a draft", saveValues(form.values));
  }, [form.isEdited, form.values]);

  function handleSubmitPress(): void {
    Keyboard.dismiss();
    runUserAction("submit a report", form.submitForm().then(scrollToFirstError));
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={
        <FormHeader
          isNew={isNew}
          isDraft={isDraft}
          isSaved={form.isEdited && storage.saveStatus === "saved"}
          onClose={closeForm}
        />
      }
      footer={
        <>
          {storage.saveStatus === "failed" && <FieldError message={t("reports.form.saveFailed")} />}
          <Button
            label={attachment.isBusy ? t("reports.photos.preparing") : submitLabel}
            isBusy={attachment.isBusy}
            onPress={handleSubmitPress}
          />
        </>
      }
    >
      <View ref={contentRef} style={styles.sections}>
        <TypeChips form={form} />
        <SubjectSection ref={registerSection("subject")} form={form} />
        <LocationSection ref={registerSection("location")} form={form} isNew={isNew} />
        <PhotosSection ref={registerSection("photos")} form={form} attachment={attachment} />
        {form.values.type === "archaeology" && <ConditionSection form={form} />}
        <NotesSection ref={registerSection("notes")} form={form} />
        <ContactSection
          ref={registerSection("contact")}
          form={form}
          shouldSave={shouldSaveContact}
          onShouldSaveChange={setShouldSaveContact}
        />
        <ConsentSection ref={registerSection("consent")} form={form} />
        {isDraft && (form.isEdited || !isNew) && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t("reports.form.deleteDraft")}
            onPress={deleteDraft}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ sections: { gap: 18 } });
