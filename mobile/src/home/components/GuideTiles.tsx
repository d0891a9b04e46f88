import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { PressableCard } from "@/ui/Card";
import { Grid } from "@/ui/Grid";
import { Icon, type IconName } from "@/ui/Icon";
import { useColumnCount } from "@/ui/useLayout";

/** Fits each language's longest word, "Archaeology" or "Rhywogaethau", inside the tile's padding. */
const MIN_TILE_WIDTHS = { en: 116, cy: 130 };

interface GuideTileProps {
  icon: IconName;
  title: string;
  note?: string;
  href: Href;
}

function GuideTile({ icon, title, note, href }: GuideTileProps): ReactElement {
  return (
    <PressableCard
      label={note ? `${title}, ${note}` : title}
      onPress={() => router.push(href)}
      style={styles.tile}
    >
      <Icon name={icon} size={26} />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </PressableCard>
  );
}

export function GuideTiles(): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const columnCount = useColumnCount(MIN_TILE_WIDTHS[useLanguage()], 3);
  const activeRegions = useContent().safariRegions.filter((region) => region.active);
  const regionNames = activeRegions.map((region) => getText(region, "name")).join(", ");
  return (
    <Grid columnCount={columnCount} gap={8}>
      <GuideTile icon="hand-heart-outline" title={t("home.codes")} href="/codes" />
      <GuideTile icon="ship-wheel" title={t("home.archaeology")} href="/archaeology" />
      <GuideTile icon="magnify-scan" title={t("home.invasives")} href="/invasives" />
      <GuideTile
        icon="waves"
        title={t("home.tides")}
        note={t("common.pembrokeshireOnly")}
        href="/tides"
      />
      <GuideTile
        icon="terrain"
        title={t("home.geology")}
        note={t("common.pembrokeshireOnly")}
        href="/geology"
      />
      <GuideTile icon="binoculars" title={t("home.safari")} note={regionNames} href="/safari" />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 12, paddingLeft: 11, paddingRight: 6 },
  title: { marginTop: 6, fontSize: 14, lineHeight: 18 },
  note: { marginTop: 2, fontSize: 12, lineHeight: 15 },
});
