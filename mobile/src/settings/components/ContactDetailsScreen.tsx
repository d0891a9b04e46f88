import { MAX_NAME_LENGTH } from "@glannau/core/reports/limits";
import { contactEmailSchema, contactNameSchema } from "@glannau/core/reports/report";
import { Stack } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { toFormikValidate } from "zod-formik-adapter";

import { updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { getServices } from "@/services/services";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { NavigationHeader } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";
import { ScrollScreen } from "@/ui/Screen";
import { TextField } from "@/ui/TextField";
import { runUserAction, showToast } from "@/ui/toast";
import { useHardwareBack } from "@/ui/useHardwareBack";

const contactDetailsSchema = z.object({
  contactName: contactNameSchema,
  contactEmail: contactEmailSchema,
});

type ContactDetails = z.infer<typeof contactDetailsSchema>;

async function saveAndClose(details: ContactDetails, confirmation: string): Promise<void> {
  await updatePreferences(details);
  showToast(confirmation);
  navigateBack();
}

export function ContactDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { contactName, contactEmail } = usePreferences();
  const form = useFormik<ContactDetails>({
    initialValues: { contactName, contactEmail },
    validate: toFormikValidate(contactDetailsSchema),
    onSubmit: (values) =>
      saveAndClose(contactDetailsSchema.parse(values), t("settings.contact.saved")),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("settings.contact.discardTitle"),
      message: t("settings.contact.discardMessage"),
      confirmLabel: t("settings.contact.discard"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) navigateBack();
  }

  function handleBack(): void {
    if (form.dirty) runUserAction("confirm leaving the form", confirmDiscard());
    else navigateBack();
  }

  function removeDetails(): void {
    runUserAction(
      "remove the contact details",
      saveAndClose({ contactName: "", contactEmail: "" }, t("settings.contact.removed")),
    );
  }

  useHardwareBack(form.dirty, handleBack);

  return (
    <ScrollScreen
      header={<NavigationHeader title={t("settings.contact.title")} onBack={handleBack} />}
    >
      <Stack.Screen options={{ gestureEnabled: !form.dirty }} />
      <Banner icon="cellphone-lock" message={t("settings.contact.explanation")} />
      <TextField
        label={t("settings.contact.name")}
        value={form.values.contactName}
        error={errors.contactName && t("settings.contact.nameError")}
        onChangeText={form.handleChange("contactName")}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        label={t("settings.contact.email")}
        value={form.values.contactEmail}
        error={errors.contactEmail && t("settings.contact.emailError")}
        onChangeText={form.handleChange("contactEmail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t("common.save")}
        isBusy={form.isSubmitting}
        onPress={() => runUserAction("save the contact details", form.submitForm())}
      />
      {contactName !== "" && (
        <Button variant="text" label={t("settings.contact.remove")} onPress={removeDetails} />
      )}
    </ScrollScreen>
  );
}
