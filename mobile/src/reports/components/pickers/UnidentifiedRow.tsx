import type { ReportType } from "@glannau/core/reports/report";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/ui/Icon";

import { OptionRow } from "./SubjectRow";

interface UnidentifiedRowProps {
  type: ReportType;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** "A new site" for archaeology, and otherwise "Not sure". */
export function UnidentifiedRow({ type, ...rowProps }: UnidentifiedRowProps): ReactElement {
  const { t } = useTranslation();
  const isSite = type === "archaeology";
  const option = isSite ? "newSite" : "notSure";
  return (
    <OptionRow
      icon={isSite ? "map-marker-plus-outline" : "help"}
      title={t(`reports.subject.${option}`)}
      subtitle={t(`reports.subject.${option}Hint`)}
      {...rowProps}
    />
  );
}
