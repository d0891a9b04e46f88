import type { Zone } from "@glannau/core/content/zone";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";
import { CardList } from "@/ui/Card";

import { usePlanningDate } from "../planningDate";
import { ZoneRow } from "./ZoneRow";

/** A sheet renders all of its rows before it opens, so a long list is revealed a page at a time. */
const PAGE_SIZE = 25;

interface ZoneListProps {
  zones: readonly Zone[];
  onSelect: (zoneId: string) => void;
  /** For a list whose heading already names the zone type. */
  isTypeHidden?: boolean;
}

/** Lists `zones` in the given order, with their season state on the planning date. */
export function ZoneList({ zones, onSelect, isTypeHidden }: ZoneListProps): ReactElement {
  const { t } = useTranslation();
  const date = usePlanningDate();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <CardList>
      {zones.slice(0, rowCount).map((zone) => (
        <ZoneRow
          key={zone.id}
          zone={zone}
          date={date}
          isTypeHidden={isTypeHidden}
          onPress={() => onSelect(zone.id)}
        />
      ))}
      {zones.length > rowCount && (
        <Button
          variant="text"
          label={t("zones.showMore", { remainingCount: zones.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </CardList>
  );
}
