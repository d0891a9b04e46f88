import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { FieldError } from "@/ui/FieldError";
import { ListRow } from "@/ui/ListRow";

import { RecipientRow } from "../RecipientRow";
import { Checkbox } from "./Checkbox";
import { FormSection, type SectionProps } from "./FormSection";

export function ConsentSection({ ref, form }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, changeValues } = form;

  function changeConsent(consent: boolean): void {
    // The keyboard covers Submit, which is the next action.
    Keyboard.dismiss();
    changeValues({ consent });
  }

  return (
    <FormSection title={t("reports.consent.title")}>
      <CardList>
        <RecipientRow values={values} />
        <View ref={ref} style={styles.agreement}>
          <FieldError message={errors.consent} />
          <Checkbox
            label={t("reports.consent.agreement")}
            isChecked={values.consent}
            isInvalid={errors.consent !== undefined}
            onChange={changeConsent}
          />
          <AppText variant="caption" color="textSecondary">
            {t("reports.consent.licence")}
          </AppText>
        </View>
        <ListRow
          icon="shield-lock-outline"
          title={t("reports.consent.privacyLink")}
          onPress={() => router.push("/privacy")}
        />
      </CardList>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  agreement: { paddingHorizontal: 14, paddingTop: 8, paddingBottom: 14 },
});
