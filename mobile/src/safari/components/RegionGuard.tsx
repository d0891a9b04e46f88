import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { ScrollScreen } from "@/ui/Screen";

interface RegionGuardProps {
  regionId: string;
  children: ReactElement;
}

/** Renders `children` only while the region is active. */
export function RegionGuard({ regionId, children }: RegionGuardProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const region = useContentItem("safariRegions", regionId);
  if (region === undefined) return <NotFoundScreen />;
  if (region.active) return children;

  return (
    <ScrollScreen header={<NavigationHeader title={getText(region, "name")} />}>
      <EmptyState
        icon="binoculars"
        title={t("safari.comingSoon")}
        message={t("safari.inactive.message")}
        action={{ label: t("safari.inactive.action"), onPress: () => router.dismissTo("/safari") }}
      />
    </ScrollScreen>
  );
}
