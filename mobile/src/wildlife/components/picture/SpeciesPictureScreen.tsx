import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { NavigationHeader } from "@/ui/Header";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { Screen } from "@/ui/Screen";

import { AnnotatedIllustration, getFallbackPhoto } from "../AnnotatedIllustration";
import { FieldMarkList } from "../FieldMarkList";
import { PhotoCredit } from "../PhotoCredit";
import { ZoomablePhoto } from "./ZoomablePhoto";
import { ZoomableView } from "./ZoomableView";

const MAX_CAPTION_HEIGHT_FRACTION = 0.3;

/** The subject and its badges lie inside the central square of an illustration. */
const SUBJECT_ASPECT_RATIO = 1;

/** Badges grow with the picture, so they start small. */
const BADGE_SCALE = 0.8;

interface SpeciesPictureScreenProps {
  speciesId: string;
  /** An index into the species' photographs. Without it the screen shows the illustration. */
  photoIndex: number | undefined;
}

export function SpeciesPictureScreen({
  speciesId,
  photoIndex,
}: SpeciesPictureScreenProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const maxHeight = useWindowDimensions().height * MAX_CAPTION_HEIGHT_FRACTION;
  const species = useContentItem("species", speciesId);
  if (species === undefined) return <NotFoundScreen />;

  const name = getText(species, "name");
  const header = <NavigationHeader isModal title={name} />;
  const photo =
    photoIndex === undefined ? getFallbackPhoto(species) : species.photos.at(photoIndex);
  if (photo !== undefined) {
    return (
      <Screen header={header} footer={<PhotoCredit imageCredit={species.imageCredits[photo]} />}>
        <ZoomablePhoto photo={photo} label={name} />
      </Screen>
    );
  }

  const caption = (
    <ScrollView tabIndex={0} style={{ maxHeight }} contentContainerStyle={styles.caption}>
      <FieldMarkList fieldMarks={species.fieldMarks} />
      <AppText variant="caption" color="textSecondary">
        {t("common.illustration")}
      </AppText>
    </ScrollView>
  );
  return (
    <Screen header={header} footer={caption}>
      <ZoomableView
        aspectRatio={SUBJECT_ASPECT_RATIO}
        renderPicture={({ height }) => (
          <AnnotatedIllustration
            species={species}
            height={height}
            badgeScale={BADGE_SCALE}
            label={name}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 10, paddingTop: 4 },
});
