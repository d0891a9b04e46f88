import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

/** The last row of an advice card. It is absent if the guide has no code `codeId`. */
export function CodeLinkRow({ codeId }: { codeId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const code = useContentItem("codes", codeId);
  const getText = useContentText();
  if (code === undefined) return null;
  return (
    <>
      <Divider />
      <ListRow
        icon="hand-heart-outline"
        title={getText(code, "title")}
        subtitle={t("wildlife.detail.codeOfConduct")}
        onPress={() => router.push({ pathname: "/codes/[id]", params: { id: code.id } })}
      />
    </>
  );
}
