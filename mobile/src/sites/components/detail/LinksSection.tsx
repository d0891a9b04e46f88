import type { Site } from "@glannau/core/content/site";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { openLink } from "@/ui/openLink";
import { Section } from "@/ui/Section";

import { getCofleinUrl } from "../../siteLinks";

const CODE_IDS = {
  archaeology: "wrecks-and-finds",
  geology: "shore-walking",
  industry: "shore-walking",
};

export function LinksSection({ site: { kind, nprn } }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const language = useLanguage();
  const code = useContentItem("codes", CODE_IDS[kind]);
  if (code === undefined && nprn === undefined) return null;

  return (
    <Section title={t("sites.detail.more")}>
      <CardList>
        {nprn !== undefined && (
          <ListRow
            icon="book-open-variant"
            title={t("sites.detail.coflein")}
            subtitle={t("sites.detail.cofleinNote", { nprn })}
            trailing={<Icon name="open-in-new" color="textSecondary" />}
            onPress={() => openLink(getCofleinUrl(nprn, language))}
          />
        )}
        {code && (
          <ListRow
            icon="hand-heart-outline"
            title={getText(code, "title")}
            subtitle={t("sites.detail.code")}
            onPress={() => router.push({ pathname: "/codes/[id]", params: { id: code.id } })}
          />
        )}
      </CardList>
    </Section>
  );
}
