import type { ReactElement } from "react";

import { SitesScreen } from "@/sites/components/SitesScreen";

export default function ArchaeologyRoute(): ReactElement {
  return <SitesScreen collection="archaeology" />;
}
