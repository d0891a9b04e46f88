import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/ui/Header";
import { MarkdownText } from "@/ui/MarkdownText";
import { ScrollScreen } from "@/ui/Screen";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t("privacy.title")} />}>
      <MarkdownText markdown={t("privacy.body")} />
    </ScrollScreen>
  );
}
