import type { LocalDate } from "@glannau/core/time/londonTime";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { useIsOnline } from "@/network/connectionStore";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { LargeTitle } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { Screen, ScrollScreen } from "@/ui/Screen";
import { SCREEN_MARGIN } from "@/ui/theme";
import { useIsLargeText } from "@/ui/useLayout";
import { useToday } from "@/ui/useNow";

import { groupReportsByDate } from "../../groupReports";
import { openNewReport } from "../../reportRoutes";
import { useReports, useUnreadableReportCount } from "../../reportStore";
import { ReportCard } from "./ReportCard";

function ListHeader(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const unreadableCount = useUnreadableReportCount();
  const hasWaitingReports = useReports().some(
    ({ status }) => status === "queued" || status === "failed",
  );
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, isLargeText && styles.wrappingRow]}>
        <View style={styles.title}>
          <LargeTitle title={t("reports.title")} />
        </View>
        <IconButton
          variant="primary"
          icon="plus"
          label={t("reports.newReport")}
          onPress={openNewReport}
        />
      </View>
      {!isOnline && hasWaitingReports && (
        <Banner icon="cloud-off-outline" message={t("reports.list.offline")} />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          message={t("reports.list.unreadable", { count: unreadableCount })}
        />
      )}
    </View>
  );
}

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
  const { t } = useTranslation();
  const reports = useReports();

  if (reports.length === 0) {
    return (
      <ScrollScreen header={header}>
        <ListHeader />
        <EmptyState
          icon="binoculars"
          title={t("reports.list.emptyTitle")}
          message={t("reports.list.emptyMessage")}
          action={{ label: t("reports.list.emptyAction"), onPress: openNewReport }}
        />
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
        ListHeaderComponent={ListHeader}
        // By default, a report inserted at the top would stay scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  header: { gap: 12, marginBottom: 8 },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  wrappingRow: { flexWrap: "wrap" },
  title: { flexShrink: 1 },
  date: { paddingTop: 8, paddingBottom: 10 },
});
