import type { Language } from "@glannau/core/content/localizedText";
import type { Zone } from "@glannau/core/content/zone";
import { getDateParts, type LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason, type Season } from "@glannau/core/time/season";

import { formatDayAndMonth } from "@/i18n/formatDate";
import { i18n } from "@/i18n/i18n";

/** A leap year, in which every `MM-DD` is a real date. */
const REFERENCE_YEAR = 2028;
const MONTHS = Array.from({ length: 12 }, (_value, index) => index + 1);

function toReferenceDate(monthDay: string): LocalDate {
  return `${REFERENCE_YEAR}-${monthDay}`;
}

/** Returns the months, from 1 to 12, that have at least one day in `season`. */
export function getSeasonMonths(season: Season): number[] {
  if (season.activeFrom === undefined) return MONTHS;

  const startMonth = getDateParts(toReferenceDate(season.activeFrom)).month;
  return MONTHS.filter((month) => {
    const firstDay = toReferenceDate(`${String(month).padStart(2, "0")}-01`);
    return month === startMonth || isInSeason(season, firstDay);
  });
}

/** Returns the state of `zone` on `date`, such as "In season until 30 Nov". */
export function formatSeasonState(zone: Zone, date: LocalDate, language: Language): string {
  const t = i18n.getFixedT(language);
  // A range follows a weekly programme, so no date may suggest that it is inactive.
  if (zone.type === "defence") return t("zones.season.checkFiring");
  if (zone.activeFrom === undefined || zone.activeTo === undefined) return t("common.allYear");

  const precision = zone.isSeasonApproximate ? "approximate" : "exact";
  const isActive = isInSeason(zone, date);
  const changeDate = toReferenceDate(isActive ? zone.activeTo : zone.activeFrom);
  return t(`zones.season.${precision}.${isActive ? "active" : "inactive"}`, {
    date: formatDayAndMonth(changeDate, "short", language),
  });
}

/** Returns the first and last days of the season of `zone`, or undefined if it applies all year. */
export function formatSeasonDates(zone: Zone, language: Language): string | undefined {
  if (zone.activeFrom === undefined || zone.activeTo === undefined) return undefined;

  const precision = zone.isSeasonApproximate ? "approximate" : "exact";
  return i18n.getFixedT(language)(`zones.season.${precision}.dates`, {
    from: formatDayAndMonth(toReferenceDate(zone.activeFrom), "long", language),
    to: formatDayAndMonth(toReferenceDate(zone.activeTo), "long", language),
  });
}
