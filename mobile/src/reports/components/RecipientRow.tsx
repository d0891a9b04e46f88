import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";

import { useRecipientName } from "../hooks/useRecipientName";
import type { ReportValues } from "../report";
import { FieldRow } from "./FieldRow";

export function RecipientRow({ values }: { values: ReportValues }): ReactElement {
  const { t } = useTranslation();
  const recipientName = useRecipientName(values);
  return (
    <FieldRow icon="bank-outline" label={t("reports.consent.recipient")}>
      <AppText variant="bodyStrong">{recipientName}</AppText>
    </FieldRow>
  );
}
