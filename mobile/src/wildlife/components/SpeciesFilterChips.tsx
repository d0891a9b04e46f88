import { SPECIES_GROUPS, type SpeciesGroup } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow } from "@/ui/Chip";
import { createThemedStyles } from "@/ui/theme";

interface SpeciesFilterChipsProps {
  selectedGroup: SpeciesGroup | undefined;
  /** False during a search, which ignores the month. */
  hasMonthFilter: boolean;
  isThisMonth: boolean;
  onSelectGroup: (group: SpeciesGroup | undefined) => void;
  onChangeThisMonth: (isThisMonth: boolean) => void;
}

export function SpeciesFilterChips({
  selectedGroup,
  hasMonthFilter,
  isThisMonth,
  onSelectGroup,
  onChangeThisMonth,
}: SpeciesFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // The key resets the scroll offset when the month chip comes or goes.
    <ChipRow key={String(hasMonthFilter)}>
      {hasMonthFilter && (
        <>
          <Chip
            role="checkbox"
            icon={isThisMonth ? "check" : "calendar-month-outline"}
            label={t("wildlife.thisMonth")}
            isSelected={isThisMonth}
            onPress={() => onChangeThisMonth(!isThisMonth)}
          />
          <View style={styles.divider} />
        </>
      )}
      <Chip
        label={t("common.all")}
        isSelected={selectedGroup === undefined}
        onPress={() => onSelectGroup(undefined)}
      />
      {SPECIES_GROUPS.map((group) => (
        <Chip
          key={group}
          label={t(`wildlife.groups.${group}`)}
          isSelected={group === selectedGroup}
          onPress={() => onSelectGroup(group)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { width: 1, marginVertical: 8, backgroundColor: colors.border },
}));
