import type { Site } from "@glannau/core/content/site";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Button } from "@/ui/Button";
import { DetailScreen } from "@/ui/DetailScreen";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { radii } from "@/ui/theme";

import { useSitePicture } from "../../hooks/useSitePicture";
import { openSiteReport } from "../../siteLinks";
import { PictureCaption } from "../PictureCaption";
import { LinksSection } from "./LinksSection";
import { LocationSection } from "./LocationSection";
import { SiteHeading } from "./SiteHeading";
import { VisitingSection } from "./VisitingSection";

function SiteDetail({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const { imageProps, caption } = useSitePicture(site);
  return (
    <DetailScreen
      title={getText(site, "name")}
      picture={
        <View>
          <ContentImage {...imageProps} style={styles.picture} />
          {caption !== undefined && <PictureCaption text={caption} style={styles.caption} />}
        </View>
      }
      footer={
        site.kind === "archaeology" && (
          <Button
            icon="camera-plus-outline"
            label={t("sites.detail.reportCondition")}
            onPress={() => openSiteReport(site.id)}
          />
        )
      }
    >
      <SiteHeading site={site} />
      <ContentText item={site} field="desc" />
      <VisitingSection site={site} />
      <LocationSection site={site} />
      <LinksSection site={site} />
    </DetailScreen>
  );
}

export function SiteDetailScreen({ siteId }: { siteId: string }): ReactElement {
  const site = useContentItem("sites", siteId);
  return site ? <SiteDetail site={site} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 1.15 },
  caption: { right: 12, bottom: radii.sheet + 8 },
});
