import type { Zone } from "@glannau/core/content/zone";
import type { LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { ListRow } from "@/ui/ListRow";

import { formatSeasonState } from "../zoneSeason";
import { ZoneIcon } from "./ZoneIcon";

interface ZoneRowProps {
  zone: Zone;
  /** The date whose season state the row shows. */
  date: LocalDate;
  onPress: () => void;
  isTypeHidden?: boolean;
}

export function ZoneRow({ zone, date, onPress, isTypeHidden }: ZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getText = useContentText();
  const typeName = t(`zones.types.${zone.type}.name`);
  const seasonState = formatSeasonState(zone, date, language);
  return (
    <ListRow
      leading={<ZoneIcon type={zone.type} isOutlined={!isInSeason(zone, date)} />}
      title={getText(zone, "name")}
      subtitle={isTypeHidden ? seasonState : `${typeName}\n${seasonState}`}
      onPress={onPress}
    />
  );
}
