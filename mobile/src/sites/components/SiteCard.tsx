import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { formatDistance } from "@/i18n/formatDistance";
import { AppText } from "@/ui/AppText";
import { PressableCard } from "@/ui/Card";
import { createThemedStyles, radii } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";

import { useCountyName } from "../hooks/useCountyName";
import { useSitePicture } from "../hooks/useSitePicture";
import { openSite } from "../siteLinks";
import type { SiteListItem } from "../sortSites";
import { getCategoryName, SiteCategoryLabel } from "./SiteCategoryLabel";

export function SiteCard({ site, distanceM }: SiteListItem): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getText = useContentText();
  const isLargeText = useIsLargeText();
  const countyName = useCountyName(site);
  const { imageProps, isExample } = useSitePicture(site);
  const location =
    distanceM === undefined ? countyName : `${formatDistance(distanceM)} · ${countyName}`;

  return (
    <PressableCard
      label={[
        getText(site, "name"),
        getCategoryName(site, t),
        getText(site, "period"),
        location,
      ].join(", ")}
      onPress={() => openSite(site.id)}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <ContentImage {...imageProps} style={isLargeText ? styles.widePicture : styles.thumbnail} />
      {isExample && (
        <View style={styles.exampleBadge}>
          <AppText variant="caption" color="textSecondary">
            {t("sites.example")}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <SiteCategoryLabel site={site} />
        <ContentText item={site} field="name" variant="name" style={styles.name} />
        <ContentText item={site} field="period" variant="caption" color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {location}
        </AppText>
      </View>
    </PressableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: 10 },
  row: { minHeight: 116, flexDirection: "row" },
  thumbnail: { width: "36%", maxWidth: 160 },
  widePicture: { aspectRatio: 16 / 9 },
  exampleBadge: {
    position: "absolute",
    top: 7,
    left: 7,
    paddingHorizontal: 7,
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, justifyContent: "center", padding: 12 },
  name: { marginVertical: 3 },
}));
