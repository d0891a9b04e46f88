import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Icon, type IconName } from "@/ui/Icon";
import { createThemedStyles } from "@/ui/theme";

import { illustrations } from "../illustrations.generated";
import { useMediaUri } from "../useMediaUri";

const FADE_IN_MS = 160;

interface ContentImageProps {
  illustrationId?: string;
  /** The media path of an editor's photograph. It leads, and the illustration stands in if it fails to load. */
  photo?: string;
  onPhotoError?: () => void;
  /** Shown when there is neither picture. */
  fallbackIcon?: IconName;
  /** Without it the picture is decorative. */
  label?: string;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

export function ContentImage({
  illustrationId,
  photo,
  onPhotoError,
  fallbackIcon = "image-outline",
  label,
  style,
}: ContentImageProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const photoUri = useMediaUri(photo);
  const [failedUri, setFailedUri] = useState<string>();
  const illustration = illustrationId === undefined ? undefined : illustrations.get(illustrationId);
  const source =
    photoUri !== undefined && photoUri !== failedUri ? { uri: photoUri } : illustration;

  return (
    <View style={[styles.frame, style]}>
      {source === undefined ? (
        <Icon name={fallbackIcon} size={28} />
      ) : (
        <Image
          source={source}
          recyclingKey={photo ?? illustrationId}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ""}
          contentFit="cover"
          transition={isMotionReduced ? 0 : FADE_IN_MS}
          onError={() => {
            setFailedUri(photoUri);
            onPhotoError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryContainer,
  },
}));
