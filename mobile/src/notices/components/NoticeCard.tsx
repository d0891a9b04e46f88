import type { Notice } from "@glannau/core/content/notice";
import { getLondonDate } from "@glannau/core/time/londonTime";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatDayAndMonth } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { Card, Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Tag, TagList } from "@/ui/Tag";

import { NoticeMap } from "./NoticeMap";

interface NoticeCardProps {
  notice: Notice;
  /** Omits the picture and the map, and uses smaller text. */
  isCompact?: boolean;
}

export function NoticeCard({ notice, isCompact }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getText = useContentText();
  const zone = useContentItem("zones", notice.zoneId);
  // `expiresAt` is exclusive, so an expiry at midnight belongs to the day before.
  const lastDate = getLondonDate(new Date(Date.parse(notice.expiresAt) - 1));

  return (
    <Card>
      {!isCompact && (
        <ContentImage
          illustrationId={zone?.speciesIds[0] ?? "coast"}
          fallbackIcon="bullhorn-outline"
          style={styles.picture}
        />
      )}
      <View style={styles.content}>
        <TagList>
          <Tag tone="warning" icon="bullhorn-outline" label={t("notices.label")} />
          <Tag
            tone="neutral"
            label={t("notices.until", { date: formatDayAndMonth(lastDate, "short", language) })}
          />
        </TagList>
        <ContentText
          role="heading"
          variant={isCompact ? "name" : "heading"}
          item={notice}
          field="title"
        />
        <ContentText
          variant={isCompact ? "secondary" : "body"}
          color="textSecondary"
          item={notice}
          field="body"
        />
      </View>
      {zone && (
        <>
          {isCompact ? <Divider /> : <NoticeMap zone={zone} />}
          <ListRow
            icon="map-marker-outline"
            title={getText(zone, "name")}
            onPress={() => router.push(`/zones/${zone.id}`)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2 },
  content: { gap: 8, padding: 16 },
});
