import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/ui/Icon";
import { Tag } from "@/ui/Tag";
import type { Tone } from "@/ui/theme";

import type { ReportStatus } from "../report";

const STATUS_STYLES: Record<ReportStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  queued: { icon: "clock-outline", tone: "warning" },
  uploading: { icon: "cloud-upload-outline", tone: "info" },
  sent: { icon: "check", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};

export function StatusTag({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`reports.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
