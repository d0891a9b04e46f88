import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "@/ui/AppText";
import { applyOpacity, createThemedStyles, radii } from "@/ui/theme";

const MAX_TEXT_SCALE = 1.4;

interface PictureCaptionProps {
  text: string;
  /** Sets the offsets from the picture's edges. */
  style: StyleProp<ViewStyle>;
}

export function PictureCaption({ text, style }: PictureCaptionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.caption, style]}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: {
    position: "absolute",
    maxWidth: "90%",
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: applyOpacity(colors.surface, 0.8),
  },
}));
