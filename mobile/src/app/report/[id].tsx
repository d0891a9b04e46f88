import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportDetailScreen } from "@/reports/components/detail/ReportDetailScreen";

export default function ReportDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportDetailScreen localId={id} />;
}
