import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { Grid } from "@/ui/Grid";
import { Touchable } from "@/ui/Touchable";

import { useBig5 } from "../../hooks/useBig5";
import { openBig5Report } from "../../safariLinks";
import { SpeciesPicture } from "../SpeciesPicture";

const COLUMN_COUNT = 5;

export function Big5ReportRow({ regionId }: { regionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const big5 = useBig5(useContentItem("safariRegions", regionId));
  if (big5.length === 0) return null;

  return (
    <View style={styles.container}>
      <AppText variant="label">{t("safari.follow.reportPrompt")}</AppText>
      <Grid columnCount={COLUMN_COUNT} gap={8}>
        {big5.map(({ species, isReported }) => (
          <Touchable
            key={species.id}
            role="button"
            label={t(isReported ? "safari.follow.reportAgain" : "safari.follow.report", {
              name: getText(species, "name"),
            })}
            onPress={() => openBig5Report(species.id)}
          >
            <SpeciesPicture species={species} isReported={isReported} />
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8, marginBottom: 4 } });
