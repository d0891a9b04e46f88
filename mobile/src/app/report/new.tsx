import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportFormScreen } from "@/reports/components/form/ReportFormScreen";

type ReportFormParams = Partial<
  Record<"localId" | "type" | "speciesId" | "siteId" | "unidentified", string>
>;

export default function ReportFormRoute(): ReactElement {
  const { localId, type, speciesId, siteId, unidentified } =
    useLocalSearchParams<ReportFormParams>();
  return (
    <ReportFormScreen
      key={localId}
      localId={localId}
      type={type}
      speciesId={speciesId}
      siteId={siteId}
      unidentified={unidentified}
    />
  );
}
