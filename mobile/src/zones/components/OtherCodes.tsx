import type { Zone } from "@glannau/core/content/zone";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

import { isCodeRelated } from "../isCodeRelated";

/** Links to the codes related to `zone`, except its `codeId`. Renders nothing if there are none. */
export function OtherCodes({ zone }: { zone: Zone }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const { codes } = useContent();
  const otherCodes = codes
    .filter((code) => code.id !== zone.codeId && isCodeRelated(code, zone))
    .sort((first, second) => first.order - second.order);
  if (otherCodes.length === 0) return null;

  return (
    <Section title={t("zones.otherCodes")}>
      <CardList>
        {otherCodes.map((code) => (
          <ListRow
            key={code.id}
            title={getText(code, "title")}
            onPress={() => router.push(`/codes/${code.id}`)}
          />
        ))}
      </CardList>
    </Section>
  );
}
