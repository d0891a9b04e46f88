import { addDays, getLondonInstant } from "@glannau/core/time/londonTime";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDayAndMonth, formatWeekdayDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { getServices } from "@/services/services";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";
import { useToday } from "@/ui/useNow";
import {
  MAX_PLANNING_DAYS,
  resetPlanningDate,
  setPlanningDate,
  usePlanningDate,
} from "@/zones/planningDate";

/** Shows and changes the planning date. It is filled while the map shows a day other than today. */
export function PlanningDateButton(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const date = usePlanningDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getServices();
  const isToday = date === today;
  const dateText = isToday
    ? t("map.date.today", { date: formatDayAndMonth(date, "short", language) })
    : formatWeekdayDate(date, "short", language);

  function handleConfirm(instant: Date): void {
    setIsPickerOpen(false);
    runUserAction("store the planning date", setPlanningDate(instant));
  }

  return (
    <View style={[styles.container, !isToday && styles.filled]}>
      <Touchable
        role="button"
        label={t("map.date.change", { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.dateButton, isToday && styles.onlyButton]}
      >
        {!isLargeText && (
          <Icon name="calendar-blank-outline" color={isToday ? "primary" : "onPrimary"} />
        )}
        <AppText
          variant="bodyStrong"
          color={isToday ? "text" : "onPrimary"}
          maxFontSizeMultiplier={1.5}
          style={styles.date}
        >
          {isToday && isLargeText ? t("common.today") : dateText}
        </AppText>
        {isToday && <Icon name="chevron-down" size={20} color="textSecondary" />}
      </Touchable>
      {!isToday && (
        <Touchable
          role="button"
          label={t("map.date.reset")}
          onPress={() => runUserAction("reset the planning date", resetPlanningDate())}
          style={styles.resetButton}
        >
          <Icon name="close-circle" color="onPrimary" />
        </Touchable>
      )}
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t("map.date.title")}
          value={getLondonInstant(date, "12:00")}
          minimumDate={getLondonInstant(today, "00:00")}
          maximumDate={getLondonInstant(addDays(today, MAX_PLANNING_DAYS), "23:59")}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  container: {
    flexShrink: 1,
    flexDirection: "row",
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  filled: { backgroundColor: colors.primary },
  dateButton: {
    minHeight: 48,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 16,
    paddingVertical: 4,
  },
  onlyButton: { paddingRight: 12 },
  date: { flexShrink: 1 },
  resetButton: { width: 48, alignItems: "center", justifyContent: "center" },
}));
