import type { ReactElement } from "react";

import { AppText } from "@/ui/AppText";
import { Icon, type IconName } from "@/ui/Icon";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { PHOTO_TILE_SIZE } from "../PhotoTiles";

interface PhotoSourceTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoSourceTile({
  icon,
  label,
  isDisabled,
  onPress,
}: PhotoSourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={28} />
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 8,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));
