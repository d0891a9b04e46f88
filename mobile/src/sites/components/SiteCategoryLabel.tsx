import type { Site } from "@glannau/core/content/site";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PLACE_MARKER_STYLES } from "@/basemap/markerStyle";
import { AppText } from "@/ui/AppText";
import { Icon } from "@/ui/Icon";
import { useTheme } from "@/ui/theme";

import { getSiteMarkerIcon } from "../siteMarkers";

export function getCategoryName({ kind, category }: Site, t: TFunction): string {
  return t(category === "other" ? `sites.kinds.${kind}` : `sites.categories.${category}.name`);
}

/** The site's category, with the glyph and colour of its map marker. */
export function SiteCategoryLabel({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { glyph, colors } = PLACE_MARKER_STYLES[getSiteMarkerIcon(site)];
  return (
    <View style={styles.row}>
      <Icon name={glyph} size={16} tint={colors[scheme]} />
      <AppText variant="captionStrong" style={[styles.text, { color: colors[scheme] }]}>
        {getCategoryName(site, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flexShrink: 1 },
});
