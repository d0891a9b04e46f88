import { MINUTE_MS } from "@glannau/core/time/durations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getServices } from "@/services/services";
import { Banner } from "@/ui/Banner";
import { FieldError } from "@/ui/FieldError";
import { runUserAction } from "@/ui/toast";

import { useDateTimeFormat } from "../../hooks/useDateTimeFormat";
import type { PhotoAttachment } from "../../hooks/usePhotoAttachment";
import type { ReportFormState } from "../../hooks/useReportForm";

/** A photo taken closer than this to the report's time needs no correction. */
const MIN_TIME_DIFFERENCE_MS = 30 * MINUTE_MS;

export function PhotoError({ errorCode }: Pick<PhotoAttachment, "errorCode">): ReactElement {
  const { t } = useTranslation();
  const message = errorCode && t(`reports.photos.${errorCode}`);
  if (errorCode !== "cameraDenied") return <FieldError message={message} />;
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      message={t("reports.photos.cameraDenied")}
      action={{
        label: t("common.openSettings"),
        onPress: () =>
          runUserAction("open the settings", getServices().dialogs.openSystemSettings()),
      }}
    />
  );
}

interface PhotoTimeSuggestionProps {
  form: ReportFormState;
  takenAt: Date;
}

/** Offers a library photo's capture time as the report's time. */
export function PhotoTimeSuggestion({
  form,
  takenAt,
}: PhotoTimeSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  if (Date.parse(form.values.observedAt) - takenAt.getTime() < MIN_TIME_DIFFERENCE_MS) return null;
  return (
    <Banner
      icon="clock-outline"
      title={t("reports.photos.takenEarlierTitle", { time: formatDateTime(takenAt) })}
      message={t("reports.photos.takenEarlierMessage")}
      action={{
        label: t("reports.photos.usePhotoTime"),
        onPress: () => form.changeValues({ observedAt: takenAt.toISOString() }),
      }}
    />
  );
}
