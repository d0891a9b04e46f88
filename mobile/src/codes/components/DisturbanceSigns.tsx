import type { Code } from "@glannau/core/content/code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { radii } from "@/ui/theme";

export function DisturbanceSigns({
  signs,
}: {
  signs: Code["disturbanceSigns"];
}): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  if (signs.length === 0) return null;
  return (
    <Section title={t("codes.disturbance.title")}>
      <AppText color="textSecondary">{t("codes.disturbance.advice")}</AppText>
      <CardList>
        {signs.map((sign, index) => (
          <ListRow
            key={index}
            leading={
              <ContentImage
                illustrationId={sign.speciesId}
                fallbackIcon="eye-outline"
                style={styles.thumbnail}
              />
            }
            title={getText(sign, "group")}
            subtitle={getText(sign, "text")}
          />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: radii.thumbnail },
});
