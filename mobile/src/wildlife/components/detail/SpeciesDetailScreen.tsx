import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContentText } from "@/content/components/ContentText";
import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { DetailScreen } from "@/ui/DetailScreen";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { SeasonBar } from "@/ui/SeasonBar";
import { Section } from "@/ui/Section";

import { useCurrentMonth } from "../../hooks/useCurrentMonth";
import { openSpeciesReport } from "../../speciesRoutes";
import { hasBadges } from "../AnnotatedIllustration";
import { FieldMarkList } from "../FieldMarkList";
import { ConductSection } from "./ConductSection";
import { FactsSection } from "./FactsSection";
import { LocalitiesSection } from "./LocalitiesSection";
import { NearbyRecordsSection } from "./NearbyRecordsSection";
import { PhotosSection } from "./PhotosSection";
import { SimilarSpeciesSection } from "./SimilarSpeciesSection";
import { SpeciesHeading } from "./SpeciesHeading";
import { SpeciesHeroPicture } from "./SpeciesHeroPicture";

export function SpeciesDetailScreen({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const currentMonth = useCurrentMonth();
  const species = useContentItem("species", speciesId);
  if (species === undefined) return <NotFoundScreen />;

  const hazard = getText(species, "hazard");
  return (
    <DetailScreen
      title={getText(species, "name")}
      picture={<SpeciesHeroPicture species={species} />}
      footer={
        <Button
          icon="camera-plus-outline"
          label={t("wildlife.detail.report")}
          onPress={() =>
            openSpeciesReport(species.isInvasive ? "invasive" : "wildlife", species.id)
          }
        />
      }
    >
      <SpeciesHeading species={species} />
      {hazard !== "" && (
        <Banner
          icon="alert-outline"
          tone="warning"
          title={t("wildlife.detail.hazard")}
          message={hazard}
        />
      )}
      <Section title={t("wildlife.detail.howToIdentify")}>
        <FieldMarkList fieldMarks={species.fieldMarks} />
        {hasBadges(species) && (
          <AppText variant="caption" color="textSecondary">
            {t("wildlife.detail.illustrationNote")}
          </AppText>
        )}
        <ContentText item={species} field="idText" />
      </Section>
      <PhotosSection species={species} />
      {species.months.length > 0 && (
        <Section title={t("wildlife.detail.whenToLook")}>
          <SeasonBar activeMonths={species.months} currentMonth={currentMonth} />
        </Section>
      )}
      <SimilarSpeciesSection species={species} />
      <ConductSection species={species} />
      <LocalitiesSection species={species} />
      <FactsSection species={species} />
      <NearbyRecordsSection key={species.id} species={species} />
    </DetailScreen>
  );
}
