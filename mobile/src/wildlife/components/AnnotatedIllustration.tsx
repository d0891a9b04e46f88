import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { illustrations } from "@/content/illustrations.generated";
import { BADGE_SIZE, NumberBadge } from "@/ui/NumberBadge";

export const ILLUSTRATION_ASPECT_RATIO = 4 / 3;

/** Returns true if the picture of `species` shows at least one numbered badge. */
export function hasBadges(species: Species): boolean {
  return (
    illustrations.has(species.id) &&
    species.fieldMarks.some(({ position }) => position !== undefined)
  );
}

/** Returns the first photograph of a species that an editor has added without a bundled illustration. */
export function getFallbackPhoto(species: Species): string | undefined {
  return illustrations.has(species.id) ? undefined : species.photos.at(0);
}

interface AnnotatedIllustrationProps {
  species: Species;
  /** In points. A narrower parent crops both sides equally. */
  height: number;
  badgeScale?: number;
  /** Without it the picture is decorative. */
  label?: string;
}

/** The illustration with a badge on each field mark. */
export function AnnotatedIllustration({
  species,
  height,
  badgeScale = 1,
  label,
}: AnnotatedIllustrationProps): ReactElement {
  const width = height * ILLUSTRATION_ASPECT_RATIO;
  const fieldMarks = hasBadges(species) ? species.fieldMarks : [];
  return (
    <View style={styles.crop}>
      <View style={{ width, height }}>
        <ContentImage
          illustrationId={species.id}
          photo={getFallbackPhoto(species)}
          label={label}
          style={StyleSheet.absoluteFill}
        />
        {fieldMarks.map(
          ({ position }, index) =>
            position && (
              <NumberBadge
                key={index}
                isOnPicture
                value={index + 1}
                style={[
                  styles.badge,
                  {
                    left: position.x * width,
                    top: position.y * height,
                    transform: [{ scale: badgeScale }],
                  },
                ]}
              />
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { alignItems: "center", overflow: "hidden" },
  badge: { position: "absolute", marginLeft: -BADGE_SIZE / 2, marginTop: -BADGE_SIZE / 2 },
});
