import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { formatDistance } from "@/i18n/formatDistance";
import type { SiteListItem } from "@/search/sortSites";
import { AppText } from "@/ui/AppText";
import { PressableCard } from "@/ui/Card";
import { useIsLargeText } from "@/ui/useLayout";

import { useCountyName } from "../hooks/useCountyName";
import { useSitePicture } from "../hooks/useSitePicture";
import { openSite } from "../siteLinks";
import { PictureCaption } from "./PictureCaption";
import { getCategoryName, SiteCategoryLabel } from "./SiteCategoryLabel";

export function SiteCard({ site, distanceM }: SiteListItem): ReactElement {
  const { t } = useTranslation();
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
      style={styles.card}
    >
      {!isLargeText && (
        <View style={styles.thumbnail}>
          <ContentImage {...imageProps} style={StyleSheet.absoluteFill} />
          {isExample && <PictureCaption text={t("sites.example")} style={styles.caption} />}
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

const styles = StyleSheet.create({
  card: { minHeight: 116, flexDirection: "row", marginBottom: 10 },
  thumbnail: { width: "36%", maxWidth: 160 },
  caption: { bottom: 8, left: 8 },
  text: { flex: 1, justifyContent: "center", padding: 12 },
  name: { marginVertical: 3 },
});
