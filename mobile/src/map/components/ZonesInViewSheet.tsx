import { type Zone, ZONE_TYPES } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";
import { ZoneList } from "@/zones/components/ZoneList";

import { isZoneTypeVisible, useHiddenLayers } from "../mapLayersStore";

interface ZonesInViewSheetProps {
  zones: readonly Zone[];
  onSelect: (zoneId: string) => void;
  onSearch: () => void;
  onShowWholeCoast: () => void;
  onClose: () => void;
}

export function ZonesInViewSheet({
  zones,
  onSelect,
  onSearch,
  onShowWholeCoast,
  onClose,
}: ZonesInViewSheetProps): ReactElement {
  const { t } = useTranslation();
  const hiddenLayers = useHiddenLayers();
  const hasHiddenZones = ZONE_TYPES.some((type) => !isZoneTypeVisible(type, hiddenLayers));
  return (
    <Sheet title={t("map.inView.title")} onClose={onClose}>
      <Button variant="tonal" icon="magnify" label={t("zones.search.title")} onPress={onSearch} />
      {hasHiddenZones && (
        <Banner icon="layers-off-outline" tone="warning" message={t("map.inView.hiddenZones")} />
      )}
      {zones.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t("map.inView.empty.title")}
          message={t("map.inView.empty.message")}
          action={{ label: t("map.inView.empty.action"), onPress: onShowWholeCoast }}
        />
      ) : (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t("map.indicative")}
          </AppText>
          <ZoneList zones={zones} onSelect={onSelect} />
        </>
      )}
    </Sheet>
  );
}
