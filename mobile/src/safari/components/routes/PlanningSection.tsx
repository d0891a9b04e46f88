import type { Route } from "@glannau/core/content/safari";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Banner } from "@/ui/Banner";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { showOnMap } from "@/ui/showOnMap";

import { formatPosition } from "../../formatRoute";

const WALKING_CODE_ID = "shore-walking";

export function PlanningSection({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const code = useContentItem("codes", WALKING_CODE_ID);
  const warning = getText(route, "warning");
  const { parking } = route;

  return (
    <Section title={t("safari.route.planning")}>
      {warning !== "" && (
        <Banner
          icon="alert-outline"
          tone="warning"
          title={t("safari.route.warning")}
          message={warning}
        />
      )}
      <CardList>
        {parking && (
          <ListRow
            icon="parking"
            title={t("safari.route.parking")}
            subtitle={`${getText(parking, "desc")}\n${formatPosition(parking)}`}
            onPress={() => showOnMap(parking)}
          />
        )}
        {code && (
          <ListRow
            icon="hand-heart-outline"
            title={t("safari.route.code")}
            subtitle={getText(code, "title")}
            onPress={() => router.push(`/codes/${code.id}`)}
          />
        )}
      </CardList>
    </Section>
  );
}
