import { SITE_CONDITIONS } from "@glannau/core/reports/report";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/ui/Banner";
import { CardList } from "@/ui/Card";
import { RadioRow } from "@/ui/ListRow";

import { FindsAdviceLink } from "../FindsAdviceLink";
import { FormSection, type SectionProps } from "./FormSection";

export function ConditionSection({ form: { values, changeValues } }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection title={t("reports.form.condition")} hint={t("reports.form.optional")}>
      <CardList>
        {SITE_CONDITIONS.map((condition) => (
          <RadioRow
            key={condition}
            title={t(`reports.conditions.${condition}.name`)}
            subtitle={t(`reports.conditions.${condition}.description`)}
            isSelected={condition === values.condition}
            onPress={() =>
              changeValues({ condition: condition === values.condition ? undefined : condition })
            }
          />
        ))}
      </CardList>
      <Banner tone="warning" icon="alert-outline" message={t("reports.form.siteAdvice")} />
      <FindsAdviceLink />
    </FormSection>
  );
}
