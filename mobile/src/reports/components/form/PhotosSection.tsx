import { MAX_PHOTO_COUNT } from "@glannau/core/reports/limits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { FieldError } from "@/ui/FieldError";
import { runUserAction } from "@/ui/toast";

import type { PhotoAttachment } from "../../hooks/usePhotoAttachment";
import type { ReportPhoto } from "../../report";
import { PhotoTiles } from "../PhotoTiles";
import { CameraModal } from "../pickers/CameraModal";
import { FormSection, type SectionProps } from "./FormSection";
import { PhotoError, PhotoTimeSuggestion } from "./PhotoMessages";
import { PhotoSourceTile } from "./PhotoSourceTile";

interface PhotosSectionProps extends SectionProps {
  attachment: PhotoAttachment;
}

export function PhotosSection({ ref, form, attachment }: PhotosSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { photos, type } = form.values;
  const { isBusy, takenAt } = attachment;
  const isSite = type === "archaeology";
  const hint = t(isSite ? "reports.photos.requiredHint" : "reports.photos.optionalHint", {
    maxPhotoCount: MAX_PHOTO_COUNT,
  });

  function attachCapture(uri: string): void {
    setIsCameraOpen(false);
    runUserAction("attach a photo", attachment.attachPhotos([{ uri }]));
  }

  function removePhoto(removedPhoto: ReportPhoto): void {
    form.changeValues({ photos: photos.filter((photo) => photo !== removedPhoto) });
  }

  return (
    <FormSection ref={ref} title={t("reports.photos.title")} hint={hint}>
      <FieldError message={form.errors.photoIds} />
      <PhotoTiles photos={photos} onRemove={isBusy ? undefined : removePhoto}>
        {photos.length < MAX_PHOTO_COUNT && (
          <>
            <PhotoSourceTile
              icon="camera-outline"
              label={t("reports.photos.camera")}
              isDisabled={isBusy}
              onPress={() =>
                runUserAction(
                  "open the camera",
                  attachment.requestCameraAccess().then(setIsCameraOpen),
                )
              }
            />
            <PhotoSourceTile
              icon="image-outline"
              label={t("reports.photos.library")}
              isDisabled={isBusy}
              onPress={() => runUserAction("open the photo library", attachment.pickFromLibrary())}
            />
          </>
        )}
      </PhotoTiles>
      {isSite && (
        <AppText variant="caption" color="textSecondary">
          {t("reports.photos.siteAdvice")}
        </AppText>
      )}
      <PhotoError errorCode={attachment.errorCode} />
      {takenAt && photos.length > 0 && <PhotoTimeSuggestion form={form} takenAt={takenAt} />}
      {isCameraOpen && (
        <CameraModal onCapture={attachCapture} onClose={() => setIsCameraOpen(false)} />
      )}
    </FormSection>
  );
}
