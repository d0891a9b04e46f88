import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { navigateBack } from "@/ui/navigateBack";
import { ScrollScreen } from "@/ui/Screen";

import { useCurrentNotices } from "../noticeStore";
import { NoticeList } from "./NoticeList";

/** What a notice's notification opens. The notice may have expired or been withdrawn since. */
export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const hasNotices = useCurrentNotices().length > 0;
  return (
    <ScrollScreen header={<NavigationHeader title={t("notices.title")} />}>
      {hasNotices ? (
        <NoticeList />
      ) : (
        <EmptyState
          icon="bullhorn-outline"
          title={t("notices.empty.title")}
          message={t("notices.empty.message")}
          action={{ label: t("common.done"), onPress: navigateBack }}
        />
      )}
    </ScrollScreen>
  );
}
