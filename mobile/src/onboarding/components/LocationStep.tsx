import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ContentImage } from "@/content/components/ContentImage";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { createThemedStyles, radii } from "@/ui/theme";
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(true, onBack);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <StatusBar style="dark" />
      <ContentImage illustrationId="grey-seal" style={styles.picture} />
      <IconButton
        variant="floating"
        icon="chevron-left"
        label={t("common.back")}
        onPress={onBack}
        style={[styles.backButton, { top: insets.top + 6 }]}
      />
      <View style={[styles.panel, { paddingBottom: insets.bottom + 4 }]}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t("onboarding.title")}
        </AppText>
        <AppText>{t("onboarding.introduction")}</AppText>
        <View style={styles.points}>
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
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 200 },
  backButton: { position: "absolute", left: 12 },
  panel: {
    gap: 8,
    marginTop: -radii.sheet,
    padding: 24,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  title: { fontSize: 27, lineHeight: 33 },
  points: { marginHorizontal: -16 },
}));
