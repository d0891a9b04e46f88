import { ZONE_TYPES, type ZoneType } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPreferences, updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { CardList } from "@/ui/Card";
import { SwitchRow } from "@/ui/ListRow";
import { runUserAction } from "@/ui/toast";
import { ZoneIcon } from "@/zones/components/ZoneIcon";

function setZoneTypeEnabled(type: ZoneType, isEnabled: boolean): Promise<void> {
  const otherTypes = getPreferences().mutedZoneTypes.filter((mutedType) => mutedType !== type);
  return updatePreferences({ mutedZoneTypes: isEnabled ? otherTypes : [...otherTypes, type] });
}

export function ZoneTypeSwitches(): ReactElement {
  const { t } = useTranslation();
  const { mutedZoneTypes } = usePreferences();
  return (
    <CardList>
      {ZONE_TYPES.map((type) => (
        <SwitchRow
          key={type}
          leading={<ZoneIcon type={type} size={32} />}
          title={t(`zones.types.${type}.name`)}
          isOn={!mutedZoneTypes.includes(type)}
          onChange={(isOn) => runUserAction("switch a zone type", setZoneTypeEnabled(type, isOn))}
        />
      ))}
    </CardList>
  );
}
