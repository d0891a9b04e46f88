import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

const SUMMARY_ITEMS = [
  { id: "noAccounts", icon: "account-off-outline" },
  { id: "noAdverts", icon: "tag-off-outline" },
  { id: "noTracking", icon: "eye-off-outline" },
] as const;

/** The width of a tile that fits "hysbysebion". */
const MIN_COLUMN_WIDTH = 110;

export function PrivacySummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useColumnCount(MIN_COLUMN_WIDTH, SUMMARY_ITEMS.length) < SUMMARY_ITEMS.length;
  return (
    <Grid columnCount={isStacked ? 1 : SUMMARY_ITEMS.length} gap={8}>
      {SUMMARY_ITEMS.map(({ id, icon }) => (
        <View key={id} style={[styles.tile, isStacked && styles.row]}>
          <Icon name={icon} size={26} />
          <AppText variant="label" style={isStacked ? styles.rowLabel : styles.tileLabel}>
            {t(`privacy.summary.${id}`)}
          </AppText>
        </View>
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 14,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 16, paddingVertical: 10 },
  tileLabel: { textAlign: "center" },
  rowLabel: { flex: 1 },
}));
