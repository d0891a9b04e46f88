import { getEarliestObservationMs } from "@glannau/core/reports/validation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { getServices } from "@/services/services";
import { AppText } from "@/ui/AppText";

import { useDateTimeFormat } from "../../hooks/useDateTimeFormat";
import { ActionRow } from "../ActionRow";
import { ChangeButton } from "./ChangeButton";

interface TimeRowProps {
  observedAt: string;
  onChange: (observedAt: string) => void;
}

export function TimeRow({ observedAt, onChange }: TimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = getServices();
  const formatDateTime = useDateTimeFormat();
  const [pickerOpenedAt, setPickerOpenedAt] = useState<Date>();
  const closePicker = (): void => setPickerOpenedAt(undefined);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerOpenedAt(new Date());
  }

  return (
    <>
      <ActionRow
        action={
          <ChangeButton
            accessibilityLabel={t("reports.location.changeTime")}
            onPress={openPicker}
          />
        }
      >
        <AppText>{formatDateTime(new Date(observedAt))}</AppText>
      </ActionRow>
      {pickerOpenedAt && (
        <DatePicker
          mode="datetime"
          title={t("reports.location.dateAndTime")}
          value={new Date(observedAt)}
          minimumDate={new Date(getEarliestObservationMs(pickerOpenedAt))}
          maximumDate={pickerOpenedAt}
          onConfirm={(value) => {
            onChange(value.toISOString());
            closePicker();
          }}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
