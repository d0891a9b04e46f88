import type { Area } from "@glannau/core/content/area";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { ensureLocationAccess } from "@/location/ensureLocationAccess";
import { updatePreferences } from "@/preferences/preferencesStore";
import { sortByName } from "@/search/sortByName";
import { Card, CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow, RadioRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { runUserAction } from "@/ui/toast";

interface AreaPickerProps {
  chosenArea: Area | undefined;
  nearestArea: Area | undefined;
}

export function AreaPicker({ chosenArea, nearestArea }: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const areas = sortByName(useContent().areas, useLanguage());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getSummary(): { title: string; subtitle: string } {
    if (chosenArea)
      return { title: getText(chosenArea, "name"), subtitle: t("wildlife.invasives.chosenArea") };
    if (nearestArea)
      return { title: getText(nearestArea, "name"), subtitle: t("wildlife.invasives.nearestArea") };
    return {
      title: t("wildlife.invasives.wholeCoast"),
      subtitle: t("wildlife.invasives.wholeCoastHint"),
    };
  }

  function chooseArea(chosenAreaId: string | null): void {
    setIsSheetOpen(false);
    runUserAction("save the chosen area", updatePreferences({ chosenAreaId }));
  }

  function chooseNearestArea(): void {
    chooseArea(null);
    runUserAction("enable location", ensureLocationAccess());
  }

  return (
    <Card>
      <ListRow
        {...getSummary()}
        icon="map-marker-outline"
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("wildlife.invasives.chooseArea")} onClose={() => setIsSheetOpen(false)}>
          <CardList>
            <RadioRow
              icon="crosshairs-gps"
              title={t("wildlife.invasives.nearestArea")}
              subtitle={
                nearestArea
                  ? getText(nearestArea, "name")
                  : t("wildlife.invasives.nearestAreaUnknown")
              }
              isSelected={chosenArea === undefined}
              onPress={chooseNearestArea}
            />
            {areas.map((area) => (
              <RadioRow
                key={area.id}
                title={getText(area, "name")}
                isSelected={area.id === chosenArea?.id}
                onPress={() => chooseArea(area.id)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </Card>
  );
}
