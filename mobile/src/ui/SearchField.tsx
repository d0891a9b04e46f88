import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { createThemedStyles, fonts, radii, useTheme } from "./theme";

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
