import { getLocalizedText, getOtherLanguage } from "@glannau/core/content/localizedText";
import type { Site } from "@glannau/core/content/site";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Tag, TagList } from "@/ui/Tag";

import { useCountyName } from "../../hooks/useCountyName";
import { SiteCategoryLabel } from "../SiteCategoryLabel";

export function SiteHeading({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const language = useLanguage();
  const countyName = useCountyName(site);
  const name = getLocalizedText(site, "name", language).text;
  const otherName = getLocalizedText(site, "name", getOtherLanguage(language)).text;
  const period = getText(site, "period");
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <SiteCategoryLabel site={site} />
        <ContentText role="heading" item={site} field="name" variant="compactTitle" />
        {otherName !== name && <AppText color="textSecondary">{otherName}</AppText>}
      </View>
      <TagList>
        <Tag icon="map-marker-outline" label={countyName} />
        {period !== "" && <Tag icon="history" label={period} />}
        {site.protection && (
          <Tag
            icon="shield-outline"
            tone="neutral"
            label={t(`sites.detail.protections.${site.protection}`)}
          />
        )}
      </TagList>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 12 },
  names: { gap: 4 },
});
