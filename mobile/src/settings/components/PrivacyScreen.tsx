import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NavigationHeader } from "@/ui/Header";
import { MarkdownView } from "@/ui/MarkdownView";
import { ScrollScreen } from "@/ui/Screen";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t("privacy.title")} />}>
      <MarkdownView markdown={t("privacy.body")} />
    </ScrollScreen>
  );
}
