import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";

import { formatHeight } from "../formatTide";

interface TideReadingProps {
  caption: string;
  heightM: number;
  /** Follows the height and says what it is, such as "approx.". */
  qualifier: string;
  icon?: IconName;
}

/** The large height above the curve. */
export function TideReading({ caption, heightM, qualifier, icon }: TideReadingProps): ReactElement {
  return (
    <View accessible style={styles.reading}>
      <AppText variant="secondary" color="textSecondary">
        {caption}
      </AppText>
      <View style={styles.figureRow}>
        <AppText variant="title">{formatHeight(heightM)}</AppText>
        {icon && <Icon name={icon} size={26} />}
        <AppText variant="secondary" color="textSecondary" style={styles.qualifier}>
          {qualifier}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 8 },
  figureRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  qualifier: { flexShrink: 1, marginTop: 6 },
});
