import type { ReactElement } from "react";

import { SettingsScreen } from "@/settings/components/SettingsScreen";
import { clearAppData } from "@/startup/clearAppData";

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen onClearData={clearAppData} />;
}
