import { subscribeKey } from "valtio/utils";

import { getContent, onContentChange } from "@/content/contentStore";
import { getPreferences } from "@/preferences/preferencesStore";
import type { Unsubscribe } from "@/services/subscription";

import type { AlertContext } from "./alertRules";

export function getAlertContext(): AlertContext {
  const { alertsEnabled, mutedZoneTypes } = getPreferences();
  return { zones: getContent().zones, now: new Date(), alertsEnabled, mutedZoneTypes };
}

/** Calls `listener` when the content or one of the alert switches changes. */
export function onAlertContextChange(listener: () => void): Unsubscribe[] {
  return [
    onContentChange(listener),
    subscribeKey(getPreferences(), "alertsEnabled", listener),
    subscribeKey(getPreferences(), "mutedZoneTypes", listener),
  ];
}
