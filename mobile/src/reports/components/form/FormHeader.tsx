import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/ui/AppText";
import { NavigationHeader } from "@/ui/Header";

interface FormHeaderProps {
  isNew: boolean;
  isDraft: boolean;
  isSaved: boolean;
  onClose: () => void;
}

export function FormHeader({ isNew, isDraft, isSaved, onClose }: FormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const draftTitle = t(isNew ? "reports.newReport" : "reports.form.draftTitle");
  const savedLabel = (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={styles.saved}>
      {t("reports.form.draftSaved")}
    </AppText>
  );
  return (
    <NavigationHeader
      isModal
      title={isDraft ? draftTitle : t("reports.form.editTitle")}
      trailing={isDraft && isSaved && savedLabel}
      onBack={onClose}
    />
  );
}

const styles = StyleSheet.create({ saved: { marginRight: 12, textAlign: "right" } });
