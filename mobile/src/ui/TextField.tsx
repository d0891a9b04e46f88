import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { createThemedStyles, fonts, radii, useTheme } from "./theme";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
