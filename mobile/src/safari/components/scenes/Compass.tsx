import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/ui/Icon";
import { useAnnouncement } from "@/ui/useAnnouncement";

import { getCompassPoint } from "../../viewer/directions";
import { SceneLabel } from "./SceneLabel";

export function Compass({ bearingDeg }: { bearingDeg: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(`safari.viewer.directions.${getCompassPoint(bearingDeg)}`);
  useAnnouncement(label);
  return <SceneLabel label={label} leading={<Icon name="compass-outline" size={18} />} />;
}
