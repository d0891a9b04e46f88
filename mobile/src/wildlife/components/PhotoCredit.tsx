import type { ImageCredit } from "@glannau/core/content/fields";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";

export function PhotoCredit({
  imageCredit,
}: {
  imageCredit: ImageCredit | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  if (imageCredit === undefined) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {t("common.photoCredit", imageCredit)}
    </AppText>
  );
}
