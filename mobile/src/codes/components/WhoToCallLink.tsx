import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

export function WhoToCallLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<Icon name="lifebuoy" size={30} color="error" />}
        title={t("codes.call.title")}
        subtitle={t("codes.call.summary")}
        onPress={() => router.push("/who-to-call")}
      />
    </Card>
  );
}
