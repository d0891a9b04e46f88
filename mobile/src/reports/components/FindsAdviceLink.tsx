import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

const FINDS_CODE_ID = "wrecks-and-finds";

/** Links an archaeology report to its code of conduct. It is absent if the guide lacks that code. */
export function FindsAdviceLink(): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const code = useContentItem("codes", FINDS_CODE_ID);
  if (code === undefined) return null;

  return (
    <CardList>
      <ListRow
        icon="hand-heart-outline"
        title={getText(code, "title")}
        subtitle={t("reports.findsAdvice")}
        onPress={() => router.push({ pathname: "/codes/[id]", params: { id: code.id } })}
      />
    </CardList>
  );
}
