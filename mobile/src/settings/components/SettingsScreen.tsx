import { LANGUAGES } from "@glannau/core/content/localizedText";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AlertSettings } from "@/alerts/components/AlertSettings";
import { OfflineContentSettings } from "@/content/components/OfflineContentSettings";
import { updatePreferences, usePreferences } from "@/preferences/preferencesStore";
import { CardList } from "@/ui/Card";
import { LargeTitle } from "@/ui/Header";
import { ListRow, RadioRow } from "@/ui/ListRow";
import { ScrollScreen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { runUserAction } from "@/ui/toast";

import { ClearDataButton } from "./ClearDataButton";

export function SettingsScreen({
  onClearData,
}: {
  onClearData: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <ScrollScreen>
      <LargeTitle title={t("common.tabs.settings")} />
      <Section title={t("settings.language")}>
        <CardList>
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={t(`common.languages.${language}`)}
              isSelected={language === preferences.language}
              onPress={() => runUserAction("save the language", updatePreferences({ language }))}
            />
          ))}
        </CardList>
      </Section>
      <Section title={t("settings.alerts")}>
        <AlertSettings />
      </Section>
      <Section title={t("settings.offline")}>
        <OfflineContentSettings />
      </Section>
      <Section title={t("settings.yourData")}>
        <CardList>
          <ListRow
            icon="account-outline"
            title={t("settings.contact.title")}
            subtitle={preferences.contactName || t("settings.contact.notSaved")}
            onPress={() => router.push("/contact-details")}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t("privacy.title")}
            onPress={() => router.push("/privacy")}
          />
          <ListRow
            icon="information-outline"
            title={t("about.title")}
            onPress={() => router.push("/about")}
          />
        </CardList>
      </Section>
      <ClearDataButton onClearData={onClearData} />
    </ScrollScreen>
  );
}
