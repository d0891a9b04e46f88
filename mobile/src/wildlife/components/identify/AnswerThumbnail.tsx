import type { ReactElement } from "react";
import { View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { applyOpacity, createThemedStyles, radii } from "@/ui/theme";

import type { Answers, Question } from "../../answers";
import { getSettingIllustrationId, KIND_ILLUSTRATION_IDS, SWATCHES } from "./optionArtwork";
import { SizeThumbnail } from "./SizeThumbnail";

const THUMBNAIL_SIZE = 52;

interface AnswerThumbnailProps {
  question: Question;
  answers: Answers;
}

/** The picture of the option selected for `question`, or a question mark if it was skipped. */
export function AnswerThumbnail({
  question,
  answers: { kind, setting, sizeClass, colours },
}: AnswerThumbnailProps): ReactElement {
  const styles = useStyles();
  if (question === "kind" && kind) {
    return <ContentImage illustrationId={KIND_ILLUSTRATION_IDS[kind]} style={styles.frame} />;
  }
  if (question === "setting" && setting) {
    return <ContentImage illustrationId={getSettingIllustrationId(setting)} style={styles.frame} />;
  }
  if (question === "sizeClass" && sizeClass) {
    return <SizeThumbnail sizeClass={sizeClass} size={THUMBNAIL_SIZE} />;
  }
  if (question === "colours" && colours) {
    return (
      <View style={[styles.frame, styles.swatches]}>
        {colours.map((colour) => (
          <View key={colour} style={[styles.swatch, { backgroundColor: SWATCHES[colour] }]} />
        ))}
      </View>
    );
  }
  return <ContentImage fallbackIcon="help" style={styles.frame} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  swatches: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.25),
  },
  swatch: { flex: 1 },
}));
