import type { Zone } from "@glannau/core/content/zone";
import type { ReactElement } from "react";

import { CardList } from "@/ui/Card";

import { usePlanningDate } from "../planningDate";
import { ZoneRow } from "./ZoneRow";

interface ZoneListProps {
  zones: readonly Zone[];
  onSelect: (zoneId: string) => void;
}

/** Lists `zones` in the given order, with their season state on the planning date. */
export function ZoneList({ zones, onSelect }: ZoneListProps): ReactElement {
  const date = usePlanningDate();
  return (
    <CardList>
      {zones.map((zone) => (
        <ZoneRow key={zone.id} zone={zone} date={date} onPress={() => onSelect(zone.id)} />
      ))}
    </CardList>
  );
}
