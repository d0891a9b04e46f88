import type { ReactElement } from "react";

import { SitesScreen } from "@/sites/components/SitesScreen";

export default function GeologyRoute(): ReactElement {
  return <SitesScreen collection="geology" />;
}
