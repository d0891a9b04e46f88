import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/ui/AppText";
import { NavigationHeader } from "@/ui/Header";
import { Icon } from "@/ui/Icon";

import { useIsNarrowHeader } from "../../hooks/useIsNarrowHeader";

function SavedIndicator(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowHeader();
  const label = t("reports.form.draftSaved");
  if (isNarrow) {
    return (
      <View accessible role="img" aria-label={label} style={styles.indicator}>
        <Icon name="content-save-check-outline" color="textSecondary" />
      </View>
    );
  }
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1}
      style={[styles.indicator, styles.label]}
    >
      {label}
    </AppText>
  );
}

interface FormHeaderProps {
  isNew: boolean;
  isDraft: boolean;
  isSaved: boolean;
  onClose: () => void;
}

export function FormHeader({ isNew, isDraft, isSaved, onClose }: FormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const draftTitle = t(isNew ? "reports.newReport" : "reports.form.draftTitle");
  return (
    <NavigationHeader
      isModal
      title={isDraft ? draftTitle : t("reports.form.editTitle")}
      trailing={isDraft && isSaved && <SavedIndicator />}
      onBack={onClose}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { marginRight: 12 },
  label: { textAlign: "right" },
});
