import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { applyOpacity, useTheme } from "./theme";
import { lightTheme } from "./themeColors";
import { Touchable } from "./Touchable";
import { useIsLargeText } from "./useLayout";

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A picture or badge in place of `icon`. Both are omitted at large text sizes. */
  leading?: ReactNode;
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

function RowContent({ title, subtitle, icon, leading }: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && (icon ? <Icon name={icon} /> : leading)}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable role="button" label={getRowLabel(content)} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={content.title}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: applyOpacity(colors.textSecondary, 0.7) }}
        thumbColor={lightTheme.colors.surface}
      />
    </View>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        size={24}
        color={isSelected ? "primary" : "textSecondary"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  // Gives the glyph's side bearings to the text.
  chevron: { marginHorizontal: -6 },
});
