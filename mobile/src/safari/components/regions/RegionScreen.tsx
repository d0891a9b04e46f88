import type { SafariRegion } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContent, useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { DetailScreen } from "@/ui/DetailScreen";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Section } from "@/ui/Section";

import { RegionGuard } from "../RegionGuard";
import { SceneCard } from "../scenes/SceneCard";
import { Big5Section } from "./Big5Section";
import { RegionPicture } from "./RegionPicture";
import { RoutesSection } from "./RoutesSection";

function RegionDetail({ region }: { region: SafariRegion }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const scenes = useContent().scenes.filter(({ regionId }) => regionId === region.id);

  return (
    <DetailScreen
      title={getText(region, "name")}
      picture={<RegionPicture region={region} style={styles.picture} />}
    >
      <ContentText role="heading" item={region} field="name" variant="title" style={styles.name} />
      <ContentText item={region} field="desc" />
      <Big5Section region={region} />
      <RoutesSection region={region} />
      {scenes.length > 0 && (
        <Section title={t("safari.scene.sectionTitle")}>
          <AppText variant="secondary" color="textSecondary">
            {t("safari.scene.introduction")}
          </AppText>
          {scenes.map((scene) => (
            <SceneCard key={scene.id} scene={scene} />
          ))}
        </Section>
      )}
    </DetailScreen>
  );
}

export function RegionScreen({ regionId }: { regionId: string }): ReactElement {
  const region = useContentItem("safariRegions", regionId);
  if (region === undefined) return <NotFoundScreen />;
  return (
    <RegionGuard regionId={regionId}>
      <RegionDetail region={region} />
    </RegionGuard>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 4 / 3 },
  name: { marginBottom: -8 },
});
