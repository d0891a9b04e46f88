import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { darkTheme } from "@/ui/themeColors";
import { Touchable } from "@/ui/Touchable";

import type { ReportPhoto } from "../report";
import { FullScreenModal } from "./FullScreenModal";
import { LocalPhoto } from "./LocalPhoto";

export const PHOTO_TILE_SIZE = 80;

interface PhotoTilesProps {
  photos: ReportPhoto[];
  /** Adds a Remove button to the preview. */
  onRemove?: (photo: ReportPhoto) => void;
  /** Further tiles, after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open a full-screen preview. */
export function PhotoTiles({ photos, onRemove, children }: PhotoTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [previewIndex, setPreviewIndex] = useState<number>();
  const closePreview = (): void => setPreviewIndex(undefined);
  const getLabel = (index: number): string =>
    t("reports.photos.position", { number: index + 1, total: photos.length });

  return (
    <View style={styles.tiles}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.photoId}
          role="button"
          label={getLabel(index)}
          onPress={() => setPreviewIndex(index)}
          style={styles.tile}
        >
          <Icon name="image-outline" color="textSecondary" />
          <LocalPhoto photo={photo} />
        </Touchable>
      ))}
      {children}
      {previewIndex !== undefined && (
        <FullScreenModal
          title={getLabel(previewIndex)}
          onClose={closePreview}
          footer={
            onRemove && (
              <Button
                variant="destructive"
                icon="trash-can-outline"
                label={t("reports.photos.remove")}
                onPress={() => {
                  closePreview();
                  onRemove(photos[previewIndex]);
                }}
              />
            )
          }
        >
          <View style={styles.preview}>
            <LocalPhoto photo={photos[previewIndex]} contentFit="contain" />
          </View>
        </FullScreenModal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.thumbnail,
    backgroundColor: colors.neutralContainer,
  },
  preview: { flex: 1, backgroundColor: darkTheme.colors.background },
}));
