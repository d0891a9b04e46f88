import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Card } from "@/ui/Card";
import { NumberedRow } from "@/ui/NumberBadge";
import { Section } from "@/ui/Section";

import { CodeLinkRow } from "../CodeLinkRow";

const STEPS = ["photograph", "contain", "report"] as const;

export function FindingAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("wildlife.invasives.ifYouFindOne")}>
      <Card>
        <View style={styles.steps}>
          {STEPS.map((step, index) => (
            <NumberedRow key={step} value={index + 1}>
              <AppText>{t(`wildlife.invasives.steps.${step}`)}</AppText>
            </NumberedRow>
          ))}
        </View>
        <CodeLinkRow codeId="check-clean-dry" />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12, padding: 16 },
});
