import { getDateParts, type LocalDate } from "@glannau/core/time/londonTime";
import { Fragment, type ReactElement, useEffect, useRef } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { formatWeekdayDate, getMonthName, getWeekdayName } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { createThemedStyles, fonts, radii, SCREEN_MARGIN } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const CELL_WIDTH = 52;
const CELL_GAP = 6;
const MAX_TEXT_SCALE = 1.6;

interface DateCellProps {
  date: LocalDate;
  width: number;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

function DateCell({ date, width, isSelected, onSelect }: DateCellProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role="radio"
      label={formatWeekdayDate(date, "long", language)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected, { width }]}
    >
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {getWeekdayName(date, "short", language)}
      </AppText>
      <AppText color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.day}>
        {getDateParts(date).day}
      </AppText>
    </Touchable>
  );
}

interface DateStripProps {
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A scrolling row of dates that names each new month and keeps `selectedDate` in view. */
export function DateStrip({ dates, selectedDate, onSelect }: DateStripProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const hasLayoutRef = useRef(false);

  const width = CELL_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
  const monthStarts = dates.filter(
    (date, index) => index > 0 && !date.startsWith(dates[index - 1].slice(0, "YYYY-MM".length)),
  );
  const cellIndex =
    dates.indexOf(selectedDate) + monthStarts.filter((date) => date <= selectedDate).length;
  const cellX = SCREEN_MARGIN + cellIndex * (width + CELL_GAP);
  const scrollX = Math.max(0, cellX - (windowWidth - width) / 2);
  useEffect(() => {
    if (!hasLayoutRef.current) return;
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  function handleContentSizeChange(): void {
    hasLayoutRef.current = true;
    scrollRef.current?.scrollTo({ x: scrollX, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={handleContentSizeChange}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <Fragment key={date}>
          {monthStarts.includes(date) && (
            <AppText
              aria-hidden
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={[styles.month, { width }]}
            >
              {getMonthName(getDateParts(date).month, "short", language)}
            </AppText>
          )}
          <DateCell
            date={date}
            width={width}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: CELL_GAP, paddingHorizontal: SCREEN_MARGIN },
  cell: {
    alignItems: "center",
    paddingVertical: 9,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  day: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 24 },
  month: { alignSelf: "center", textAlign: "center" },
}));
