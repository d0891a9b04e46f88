import type { IconName } from "@/ui/Icon";
import type { Tone } from "@/ui/theme";

import type { ReportStatus } from "./report";

export const STATUS_STYLES: Record<ReportStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  queued: { icon: "clock-outline", tone: "warning" },
  uploading: { icon: "cloud-upload-outline", tone: "info" },
  sent: { icon: "check", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};
