import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/ui/TextField";

import { FormSection, type SectionProps } from "./FormSection";

export function NotesSection({ ref, form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const isSite = form.values.type === "archaeology";
  return (
    <FormSection ref={ref}>
      <TextField
        multiline
        label={t("reports.form.notes")}
        placeholder={t(isSite ? "reports.form.siteNotesHint" : "reports.form.speciesNotesHint")}
        value={form.values.notes}
        error={form.errors.notes}
        onChangeText={(notes) => form.changeValues({ notes })}
      />
    </FormSection>
  );
}
