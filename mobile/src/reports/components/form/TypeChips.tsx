import { REPORT_TYPES } from "@glannau/core/reports/report";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { Chip, ChipRow } from "@/ui/Chip";

import { getTypeChanges } from "../../form/formValues";
import type { ReportFormState } from "../../hooks/useReportForm";

export function TypeChips({ form }: { form: ReportFormState }): ReactElement {
  const { t } = useTranslation();
  const species = useContentItem("species", form.values.speciesId);
  return (
    <ChipRow>
      {REPORT_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`reports.types.${type}`)}
          isSelected={type === form.values.type}
          onPress={() => form.changeValues(getTypeChanges(type, species))}
        />
      ))}
    </ChipRow>
  );
}
