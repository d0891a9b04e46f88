import { ZONE_TYPES } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { RadioRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { runUserAction } from "@/ui/toast";
import { ZoneIcon } from "@/zones/components/ZoneIcon";

import { useAvailableMarkerLayers } from "../hooks/useMarkerLayers";
import { useHiddenLayers } from "../mapLayersStore";
import { LayerSwitch } from "./LayerSwitch";
import { LayerSymbol, LEGEND_SYMBOL_SIZE } from "./LayerSymbol";

const BASE_MAPS = ["automatic", "bundled"] as const;

export function LayersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { zones } = useContent();
  const { baseMap: selectedBaseMap } = usePreferences();
  const availableLayers = useAvailableMarkerLayers();
  const areZonesVisible = !useHiddenLayers().includes("zones");
  const zoneTypes = ZONE_TYPES.filter((type) => zones.some((zone) => zone.type === type));

  return (
    <Sheet title={t("map.layers.title")} onClose={onClose}>
      <AppText variant="secondary" color="textSecondary">
        {t("map.layers.zonesLegend")}
      </AppText>
      {zoneTypes.length > 0 && (
        <CardList>
          <LayerSwitch layer="zones" title={t("map.layers.zones")} />
          {areZonesVisible &&
            zoneTypes.map((type) => (
              <LayerSwitch
                key={type}
                layer={type}
                title={t(`zones.types.${type}.name`)}
                symbol={<ZoneIcon type={type} size={LEGEND_SYMBOL_SIZE} />}
              />
            ))}
        </CardList>
      )}
      {availableLayers.length > 0 && (
        <CardList>
          {availableLayers.map((layer) => (
            <LayerSwitch
              key={layer}
              layer={layer}
              title={t(`map.layers.${layer}`)}
              symbol={<LayerSymbol layer={layer} />}
            />
          ))}
        </CardList>
      )}
      <Section title={t("map.baseMap.title")}>
        <CardList>
          {BASE_MAPS.map((baseMap) => (
            <RadioRow
              key={baseMap}
              title={t(`map.baseMap.${baseMap}.name`)}
              subtitle={t(`map.baseMap.${baseMap}.description`)}
              isSelected={baseMap === selectedBaseMap}
              onPress={() => runUserAction("store the base map", updatePreferences({ baseMap }))}
            />
          ))}
        </CardList>
      </Section>
    </Sheet>
  );
}
