import { ZONE_TYPES, type ZoneType } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getPreferences, updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { AppText } from "@/ui/AppText";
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
    <>
      <AppText role="heading" variant="bodyStrong" style={styles.heading}>
        {t("alerts.settings.zoneTypes")}
      </AppText>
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
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8 } });
