import type { LatLon } from "@glannau/core/geo/geometry";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useContentItem } from "@/content/contentStore";
import { CardList } from "@/ui/Card";
import { FieldError } from "@/ui/FieldError";

import { useGpsSearch } from "../../hooks/useGpsSearch";
import { getReportPoint } from "../../report";
import { ActionRow } from "../ActionRow";
import { LocationMap, LocationText } from "../LocationSummary";
import { LocationPicker } from "../pickers/LocationPicker";
import { ChangeButton } from "./ChangeButton";
import { FormSection, type SectionProps } from "./FormSection";
import { LocationPrompt } from "./LocationPrompt";
import { PositionWarning } from "./PositionWarning";
import { TimeRow } from "./TimeRow";

interface LocationSectionProps extends SectionProps {
  /** Starts the GPS search automatically. False for a stored report, which may be reopened elsewhere. */
  isNew: boolean;
}

export function LocationSection({ ref, form, isNew }: LocationSectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, changeValues } = form;
  const gps = useGpsSearch(form, isNew);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const site = useContentItem("sites", values.type === "archaeology" ? values.siteId : undefined);
  const point = getReportPoint(values);
  const openMap = (): void => setIsMapOpen(true);
  const closeMap = (): void => setIsMapOpen(false);

  function confirmPin({ lat, lon }: LatLon): void {
    gps.stopSearch();
    // A pin that was not moved is still the GPS fix, and keeps its accuracy.
    if (lat !== values.lat || lon !== values.lon) changeValues({ lat, lon, accuracyM: undefined });
    closeMap();
  }

  function switchToGps(): void {
    closeMap();
    gps.startSearch();
  }

  return (
    <FormSection ref={ref} title={t("reports.location.title")}>
      <FieldError message={errors.location} />
      <CardList>
        {point && (
          <View>
            <LocationMap {...point} />
            <ActionRow
              action={
                <ChangeButton accessibilityLabel={t("reports.location.change")} onPress={openMap} />
              }
            >
              <LocationText {...point} accuracyM={values.accuracyM} />
            </ActionRow>
          </View>
        )}
        {(point === undefined || gps.status !== "idle") && (
          <LocationPrompt gps={gps} onOpenMap={openMap} />
        )}
        <TimeRow
          observedAt={values.observedAt}
          onChange={(observedAt) => changeValues({ observedAt })}
        />
      </CardList>
      <FieldError message={errors.observedAt} />
      {point && (
        <PositionWarning
          point={point}
          accuracyM={values.accuracyM}
          site={site}
          onUseSite={confirmPin}
          onOpenMap={openMap}
        />
      )}
      {isMapOpen && (
        <LocationPicker
          initialPoint={point ?? site}
          onConfirm={confirmPin}
          onUseGps={switchToGps}
          onClose={closeMap}
        />
      )}
    </FormSection>
  );
}
