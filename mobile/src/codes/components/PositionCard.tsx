import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ensureLocationAccess } from "@/location/ensureLocationAccess";
import { useFreshFix } from "@/location/hooks/useFreshFix";
import { isLocationAvailable, useLatestFix, useLocationPermission } from "@/location/locationStore";
import { Banner } from "@/ui/Banner";
import { runUserAction } from "@/ui/toast";

import { FixCard } from "./FixCard";

/** The user's position to read out, or the reason that there is none. */
export function PositionCard(): ReactElement {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const freshFix = useFreshFix();
  const latestFix = useLatestFix();
  const fix = freshFix ?? latestFix;

  if (!isLocationAvailable(permission)) {
    return (
      <Banner
        icon="crosshairs-off"
        message={t("codes.call.position.unavailable")}
        action={{
          label: t("codes.call.position.allow"),
          onPress: () => runUserAction("request location access", ensureLocationAccess()),
        }}
      />
    );
  }
  if (fix === undefined) {
    return <Banner icon="crosshairs-question" message={t("codes.call.position.waiting")} />;
  }
  return <FixCard fix={fix} />;
}
