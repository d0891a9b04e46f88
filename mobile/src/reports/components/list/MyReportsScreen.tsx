import type { LocalDate } from "@glannau/core/time/londonTime";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Screen, ScrollScreen } from "@/ui/Screen";
import { SCREEN_MARGIN } from "@/ui/theme";
import { useToday } from "@/ui/useNow";

import { groupReportsByDate } from "../../groupReports";
import { useReports } from "../../reportStore";
import { EmptyReportList } from "./EmptyReportList";
import { ReportCard } from "./ReportCard";
import { ReportListHeader } from "./ReportListHeader";

function DateHeading({ date }: { date: LocalDate }): ReactElement {
  const language = useLanguage();
  const today = useToday();
  return (
    <AppText role="heading" variant="label" style={styles.date}>
      {formatRelativeDate(date, today, language)}
    </AppText>
  );
}

/** `header` stays fixed above the list. */
export function MyReportsScreen({ header }: { header?: ReactNode }): ReactElement {
  const reports = useReports();

  if (reports.length === 0) {
    return (
      <ScrollScreen header={header}>
        <ReportListHeader />
        <EmptyReportList />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={groupReportsByDate(reports)}
        keyExtractor={(item) => (typeof item === "string" ? item : item.localId)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === "string" ? <DateHeading date={item} /> : <ReportCard report={item} />
        }
        ListHeaderComponent={ReportListHeader}
        // By default, a report inserted at the top would stay scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  date: { paddingTop: 8, paddingBottom: 10 },
});
