import type { TidePort } from "@glannau/core/content/tide";
import type { LocalDate } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { EmptyState } from "@/ui/EmptyState";

import { getDayTides, getTideTable } from "../tideTable";
import { DateStrip } from "./DateStrip";
import { TideDay } from "./TideDay";

interface PortTidesProps {
  port: TidePort;
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function PortTides({
  port,
  dates,
  selectedDate,
  onSelectDate,
}: PortTidesProps): ReactElement {
  const { t } = useTranslation();
  const table = getTideTable(useContent().tideEvents, port.id);
  const hasTides = (date: LocalDate): boolean => getDayTides(table, date).length > 0;
  const firstPublishedDate = dates.find(hasTides);
  const emptyAction =
    firstPublishedDate === undefined
      ? undefined
      : { label: t("tides.noRows.action"), onPress: () => onSelectDate(firstPublishedDate) };

  return (
    <>
      <DateStrip dates={dates} selectedDate={selectedDate} onSelect={onSelectDate} />
      {hasTides(selectedDate) ? (
        <TideDay port={port} table={table} date={selectedDate} />
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t("tides.noRows.title")}
          message={t("tides.noRows.message")}
          action={emptyAction}
        />
      )}
    </>
  );
}
