import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CurrentZoneBanner } from "@/alerts/components/CurrentZoneBanner";
import { ContentImage } from "@/content/components/ContentImage";
import { NoticeList } from "@/notices/components/NoticeList";
import { ResumeTripButton } from "@/trips/components/ResumeTripButton";
import { Card } from "@/ui/Card";
import { Grid } from "@/ui/Grid";
import { ListRow } from "@/ui/ListRow";
import { PictureScrollView } from "@/ui/PictureScrollView";
import { createThemedStyles, radii, SCREEN_MARGIN } from "@/ui/theme";
import { useColumnCount } from "@/ui/useLayout";

import { useRoundedPosition } from "../useRoundedPosition";
import { GuideTiles } from "./GuideTiles";
import { HomeHeader } from "./HomeHeader";
import { MapTile } from "./MapTile";
import { PictureTile, TILE_PICTURE_HEIGHT } from "./PictureTile";
import { ReportTile } from "./ReportTile";

const MIN_PICTURE_TILE_WIDTH = 130;
const STATUS_BAR_COLLAPSE_OFFSET = 12;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = useRoundedPosition();
  const columnCount = useColumnCount(MIN_PICTURE_TILE_WIDTH, 2);
  return (
    <PictureScrollView collapseOffset={STATUS_BAR_COLLAPSE_OFFSET}>
      <HomeHeader position={position} />
      <View style={styles.content}>
        <CurrentZoneBanner style={styles.zoneBanner} />
        <ResumeTripButton />
        <NoticeList isCompact />
        <Grid columnCount={columnCount} gap={8}>
          <MapTile position={position} />
          <PictureTile
            title={t("home.wildlife")}
            subtitle={t("home.wildlifePrompt")}
            picture={<ContentImage illustrationId="grey-seal" style={styles.picture} />}
            onPress={() => router.navigate("/wildlife?thisMonth=true")}
          />
        </Grid>
        <ReportTile />
        <GuideTiles />
        <Card>
          <ListRow
            icon="phone-outline"
            title={t("home.whoToCall")}
            subtitle={t("home.whoToCallPrompt")}
            onPress={() => router.push("/who-to-call")}
          />
        </Card>
      </View>
    </PictureScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    gap: 10,
    marginTop: -32,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  // Overlaps the header's picture.
  zoneBanner: { marginTop: -48 },
  picture: { height: TILE_PICTURE_HEIGHT },
}));
