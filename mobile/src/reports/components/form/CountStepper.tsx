import { MAX_COUNT, MIN_COUNT } from "@glannau/core/reports/limits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, fonts, MIN_TARGET_SIZE } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import { parseCount } from "../../form/formValues";

/** One digit more than `MAX_COUNT`, so that 12000 is refused instead of being cut to 1200. */
const MAX_TEXT_LENGTH = String(MAX_COUNT).length + 1;

interface CountStepperProps {
  count: number | undefined;
  onChange: (count: number | undefined) => void;
}

export function CountStepper({ count, onChange }: CountStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(String(count ?? ""));
  const currentCount = count ?? 0;

  function changeText(newText: string): void {
    setText(newText);
    onChange(parseCount(newText));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tonal"
        icon="minus"
        label={t("reports.subject.decrease")}
        isDisabled={currentCount <= MIN_COUNT}
        onPress={() => changeText(String(currentCount - 1))}
      />
      <TextInput
        aria-label={t("reports.subject.count")}
        value={text}
        onChangeText={changeText}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={2}
        selectTextOnFocus
        style={[styles.input, isLargeText && styles.wideInput]}
      />
      <IconButton
        variant="tonal"
        icon="plus"
        label={t("reports.subject.increase")}
        isDisabled={currentCount >= MAX_COUNT}
        onPress={() => changeText(String(currentCount + 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: "row", alignItems: "center", paddingVertical: 4 },
  input: {
    width: 64,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 19,
    textAlign: "center",
  },
  wideInput: { flexGrow: 1 },
}));
