import { getLondonDate, getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { ListRow, SwitchRow } from "@/ui/ListRow";
import { runUserAction } from "@/ui/toast";
import { useToday } from "@/ui/useNow";

import { usePermissionProblems } from "../hooks/usePermissionProblems";
import { isBlockingProblem } from "../permissionProblem";
import { useRecentFixes } from "../visitStore";
import { PermissionBanner } from "./PermissionBanner";
import { ZoneTypeSwitches } from "./ZoneTypeSwitches";

/** Lets the user see whether the OS has stopped delivering fixes. */
function LastCheckRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const fix = useRecentFixes().at(-1);
  const checkedAt = fix && new Date(fix.timestampMs);
  const subtitle = checkedAt
    ? `${formatRelativeDate(getLondonDate(checkedAt), today, language)}, ${getLondonTime(checkedAt)}`
    : t("alerts.settings.neverChecked");
  return (
    <ListRow icon="crosshairs-gps" title={t("alerts.settings.lastCheck")} subtitle={subtitle} />
  );
}

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { alertsEnabled } = usePreferences();
  const isWaiting = usePermissionProblems().some(isBlockingProblem) && alertsEnabled;
  return (
    <>
      <PermissionBanner />
      <CardList>
        <SwitchRow
          icon="bell-outline"
          title={t("alerts.settings.title")}
          subtitle={t(
            isWaiting ? "alerts.settings.waitingForPermission" : "alerts.settings.subtitle",
          )}
          isOn={alertsEnabled}
          onChange={(isOn) =>
            runUserAction("switch the alerts", updatePreferences({ alertsEnabled: isOn }))
          }
        />
        {alertsEnabled && <LastCheckRow />}
      </CardList>
      <AppText variant="caption" color="textSecondary">
        {`${t("alerts.settings.delayNote")} ${t("common.batteryWarning")}`}
      </AppText>
      {alertsEnabled && <ZoneTypeSwitches />}
    </>
  );
}
