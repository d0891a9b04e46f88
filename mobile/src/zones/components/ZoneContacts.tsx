import type { Zone } from "@glannau/core/content/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

import { dialNumber } from "../dialNumber";

export function ZoneContacts({ zone }: { zone: Zone }): ReactElement | null {
  const { t } = useTranslation();
  const { contactNumber, vhfChannel } = zone;
  if (contactNumber === undefined && vhfChannel === undefined) return null;
  return (
    <CardList>
      {contactNumber !== undefined && (
        <ListRow
          icon="phone"
          title={contactNumber}
          subtitle={t(zone.type === "defence" ? "zones.callRange" : "zones.callHarbour")}
          onPress={() => dialNumber(contactNumber)}
        />
      )}
      {vhfChannel !== undefined && (
        <ListRow
          icon="radio-handheld"
          title={t("zones.vhfChannel", { channel: vhfChannel })}
          subtitle={t("zones.radio")}
        />
      )}
    </CardList>
  );
}
