import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { i18n, useLanguage } from "@/i18n/i18n";
import type { DatePickerProps } from "@/services/datePicker";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { useTheme } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";

const TIME_ZONE_NAME = "Europe/London";

/** Resolves to the chosen value, or to undefined if the user cancels. */
function openAndroidDialog(options: AndroidNativeProps): Promise<Date | undefined> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      timeZoneName: TIME_ZONE_NAME,
      positiveButton: { label: i18n.t("common.done") },
      negativeButton: { label: i18n.t("common.cancel") },
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(undefined),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function requestAndroidValue({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): Promise<Date | undefined> {
  const date = await openAndroidDialog({ mode: "date", value, minimumDate, maximumDate });
  if (date === undefined || mode === "date") return date;
  return openAndroidDialog({ mode: "time", value: date });
}

function AndroidDatePicker(props: DatePickerProps): null {
  const openPicker = useEffectEvent(async () => {
    try {
      const value = await requestAndroidValue(props);
      if (value === undefined) props.onCancel();
      else props.onConfirm(value);
    } catch (error) {
      props.onCancel();
      throw error;
    }
  });
  useEffect(() => runUserAction("open the date picker", openPicker()), []);
  return null;
}

function IosDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="inline"
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={TIME_ZONE_NAME}
        locale={`${language}-GB`}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
