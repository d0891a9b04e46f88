import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { usePreferences } from "@/preferences/preferencesStore";
import { TextField } from "@/ui/TextField";

import { Checkbox } from "./Checkbox";
import { FormSection, type SectionProps } from "./FormSection";

interface ContactSectionProps extends SectionProps {
  shouldSave: boolean;
  onShouldSaveChange: (shouldSave: boolean) => void;
}

export function ContactSection({
  ref,
  form,
  shouldSave,
  onShouldSaveChange,
}: ContactSectionProps): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const emailInputRef = useRef<TextInput>(null);
  const { values, errors, changeValues } = form;
  const isAlreadySaved =
    values.contactName !== "" &&
    values.contactName === preferences.contactName &&
    values.contactEmail === preferences.contactEmail;

  return (
    <FormSection ref={ref}>
      <View style={styles.fields}>
        <TextField
          label={t("reports.contact.name")}
          value={values.contactName}
          error={errors.contactName}
          onChangeText={(contactName) => changeValues({ contactName })}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailInputRef.current?.focus()}
        />
        <TextField
          ref={emailInputRef}
          label={t("reports.contact.email")}
          value={values.contactEmail}
          error={errors.contactEmail}
          onChangeText={(contactEmail) => changeValues({ contactEmail })}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="done"
        />
      </View>
      {!isAlreadySaved && (
        <Checkbox
          label={t("reports.contact.remember")}
          isChecked={shouldSave}
          onChange={onShouldSaveChange}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({ fields: { gap: 18 } });
