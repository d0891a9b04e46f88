import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { ScrollScreen } from "@/ui/Screen";

import { useTrip } from "../tripStore";
import { StartTripSheet } from "./StartTripSheet";
import { TripView } from "./TripView";

export function TripScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (useTrip()) return <TripView />;

  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <ScrollScreen header={<NavigationHeader title={t("trips.title")} />}>
      <EmptyState
        icon="kayaking"
        title={t("trips.empty.title")}
        message={t("trips.empty.message")}
        action={{ label: t("trips.start"), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <StartTripSheet onStarted={closeSheet} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
