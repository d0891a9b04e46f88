import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";

export interface SpeciesPictureProps {
  species: Species;
  /** Adds a tick. */
  isReported?: boolean;
}

/** A square picture that fills its parent's width. */
export function SpeciesPicture({ species, isReported }: SpeciesPictureProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ContentImage
        illustrationId={species.id}
        photo={species.photos.at(0)}
        style={styles.picture}
      />
      {isReported && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={15} color="surface" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { aspectRatio: 1, borderRadius: radii.button },
  tick: {
    position: "absolute",
    top: -4,
    right: -4,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
}));
