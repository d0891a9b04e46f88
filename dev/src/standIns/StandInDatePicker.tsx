import { getLondonDate, getLondonInstant, getLondonTime } from "@glannau/core/time/londonTime";
import { type CSSProperties, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DatePickerProps } from "@/services/datePicker";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { fonts, radii, useTheme } from "@/ui/theme";

export function StandInDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(getLondonDate(value));
  const [time, setTime] = useState(getLondonTime(value));
  const firstDate = getLondonDate(minimumDate);
  const lastDate = getLondonDate(maximumDate);
  const isValid = date >= firstDate && date <= lastDate && time !== "";
  const inputStyle: CSSProperties = {
    padding: 14,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.button,
    background: colors.background,
    color: colors.text,
    colorScheme: scheme,
    font: `16px ${fonts.regular}`,
  };

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={firstDate}
        max={lastDate}
        onChange={(event) => setDate(event.target.value)}
        style={inputStyle}
      />
      {mode === "datetime" && (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          style={inputStyle}
        />
      )}
      <Button
        label={t("common.done")}
        isDisabled={!isValid}
        onPress={() => onConfirm(getLondonInstant(date, time))}
      />
    </Sheet>
  );
}
