import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/ui/Card";
import { IconDisc } from "@/ui/IconDisc";
import { ListRow } from "@/ui/ListRow";

export function WhoToCallLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<IconDisc icon="lifebuoy" tone="error" />}
        title={t("codes.call.title")}
        subtitle={t("codes.call.summary")}
        onPress={() => router.push("/who-to-call")}
      />
    </Card>
  );
}
