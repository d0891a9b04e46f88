import type { ReactElement } from "react";

import { MyReportsScreen } from "@/reports/components/list/MyReportsScreen";
import { ResumeWalkButton } from "@/safari/components/follow/ResumeWalkButton";

export default function MyReportsRoute(): ReactElement {
  return <MyReportsScreen header={<ResumeWalkButton />} />;
}
