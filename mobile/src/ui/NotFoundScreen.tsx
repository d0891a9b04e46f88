import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { NavigationHeader } from "./Header";
import { ScrollScreen } from "./Screen";

/** Shown for an unknown route, and for an item that an editor has removed. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t("common.appName")} />}>
      <EmptyState
        icon="compass-off-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </ScrollScreen>
  );
}
