import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";

import { returnToMyReports } from "../reportRoutes";

export function ReportNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t("common.tabs.reports")} />}>
      <EmptyState
        icon="clipboard-remove-outline"
        title={t("reports.detail.notFoundTitle")}
        message={t("reports.detail.notFoundMessage")}
        action={{ label: t("reports.title"), onPress: returnToMyReports }}
      />
    </ScrollScreen>
  );
}
