import type { Notice } from "@glannau/core/content/notice";
import { getLondonDate } from "@glannau/core/time/londonTime";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatDayAndMonth } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { Card, Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Tag, TagList } from "@/ui/Tag";

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getText = useContentText();
  const zone = useContentItem("zones", notice.zoneId);
  // `expiresAt` is exclusive, so an expiry at midnight belongs to the day before.
  const lastDate = getLondonDate(new Date(Date.parse(notice.expiresAt) - 1));

  return (
    <Card>
      <View style={styles.content}>
        <TagList>
          <Tag tone="warning" icon="bullhorn-outline" label={t("notices.label")} />
          <Tag
            tone="neutral"
            label={t("notices.until", { date: formatDayAndMonth(lastDate, "short", language) })}
          />
        </TagList>
        <ContentText role="heading" variant="name" item={notice} field="title" />
        <ContentText variant="secondary" color="textSecondary" item={notice} field="body" />
      </View>
      {zone && (
        <>
          <Divider />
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

const styles = StyleSheet.create({ content: { gap: 8, padding: 16 } });
