import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";

import { useRecipientName } from "../hooks/useRecipientName";
import type { ReportValues } from "../report";
import { ActionRow } from "./ActionRow";

export function RecipientRow({ values }: { values: ReportValues }): ReactElement {
  const { t } = useTranslation();
  const recipientName = useRecipientName(values);
  return (
    <ActionRow>
      <AppText variant="caption" color="textSecondary">
        {t("reports.consent.recipient")}
      </AppText>
      <AppText variant="bodyStrong">{recipientName}</AppText>
    </ActionRow>
  );
}
