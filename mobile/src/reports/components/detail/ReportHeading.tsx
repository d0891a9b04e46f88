import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { AppText } from "@/ui/AppText";
import { fonts } from "@/ui/theme";

import { useReportTitle } from "../../hooks/useReportTitle";
import type { Report } from "../../report";
import { findSubject, isSpecies } from "../../subject";

/** The report's title, above its type and the species' scientific name or the site's condition. */
export function ReportHeading({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const getTitle = useReportTitle();
  const subject = findSubject(report, useContent());
  const { type, condition } = report;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="compactTitle">
        {getTitle(report)}
      </AppText>
      <AppText color="textSecondary">
        {t(`reports.types.${type}`)}
        {type === "archaeology" && condition && ` · ${t(`reports.conditions.${condition}.name`)}`}
        {subject && isSpecies(subject) && (
          <AppText color="textSecondary" style={styles.scientificName}>
            {` · ${subject.scientificName}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  scientificName: { fontFamily: fonts.italic },
});
