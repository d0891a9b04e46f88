import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Card, CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

import { openNewReport } from "../../reportRoutes";

/** Illustrates the three examples in `reports.list.emptyMessage`. */
function ExamplePictures(): ReactElement {
  return (
    <View style={styles.pictures}>
      <ContentImage illustrationId="grey-seal" style={styles.mainPicture} />
      <View style={styles.sideColumn}>
        <ContentImage illustrationId="japanese-rose" style={styles.sidePicture} />
        <ContentImage illustrationId="shipwreck" style={styles.sidePicture} />
      </View>
    </View>
  );
}

export function EmptyReportList(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ExamplePictures />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {t("reports.list.emptyTitle")}
          </AppText>
          <AppText color="textSecondary">{t("reports.list.emptyMessage")}</AppText>
          <Button
            label={t("reports.list.emptyAction")}
            onPress={openNewReport}
            style={styles.action}
          />
        </View>
      </Card>
      <CardList>
        <ListRow
          icon="cloud-off-outline"
          title={t("reports.list.offlineTip.title")}
          subtitle={t("reports.list.offlineTip.message")}
        />
        <ListRow
          icon="help-circle-outline"
          title={t("reports.list.unidentifiedTip.title")}
          subtitle={t("reports.list.unidentifiedTip.message")}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", gap: 2, aspectRatio: 16 / 9 },
  mainPicture: { flex: 2 },
  sideColumn: { flex: 1, gap: 2 },
  sidePicture: { flex: 1 },
  text: { gap: 6, padding: 16 },
  action: { marginTop: 10 },
});
