import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { DetailScreen } from "@/ui/DetailScreen";
import { ListRow } from "@/ui/ListRow";
import { useHardwareBack } from "@/ui/useHardwareBack";

import type { LocationChoice } from "../completeOnboarding";

const CHOICES = [
  { choice: "always", variant: "primary" },
  { choice: "whileUsing", variant: "tonal" },
  { choice: "notNow", variant: "text" },
] as const;

interface LocationStepProps {
  /** The choice whose system dialogs are open. */
  pendingChoice: LocationChoice | undefined;
  onChoose: (choice: LocationChoice) => void;
  onBack: () => void;
}

export function LocationStep({ pendingChoice, onChoose, onBack }: LocationStepProps): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(true, onBack);

  return (
    <DetailScreen
      title={t("onboarding.title")}
      picture={<ContentImage illustrationId="wildlife-watching" style={styles.picture} />}
      onBack={onBack}
    >
      <View style={styles.content}>
        <AppText role="heading" variant="compactTitle">
          {t("onboarding.title")}
        </AppText>
        <AppText>{t("onboarding.introduction")}</AppText>
        <View style={styles.rows}>
          <ListRow
            icon="bell-ring-outline"
            title={t("onboarding.alerts.title")}
            subtitle={t("onboarding.alerts.body")}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t("onboarding.privacy.title")}
            subtitle={t("onboarding.privacy.body")}
          />
          <ListRow
            icon="battery-alert-variant-outline"
            title={t("onboarding.batteryTitle")}
            subtitle={t("common.batteryWarning")}
          />
        </View>
        {CHOICES.map(({ choice, variant }) => (
          <Button
            key={choice}
            variant={variant}
            label={t(`onboarding.${choice}`)}
            isBusy={choice === pendingChoice}
            isDisabled={pendingChoice !== undefined}
            onPress={() => onChoose(choice)}
          />
        ))}
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 240 },
  content: { gap: 8, marginBottom: -16 },
  rows: { marginHorizontal: -16 },
});
