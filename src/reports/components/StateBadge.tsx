import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getDisplayedState, type ReportItem } from "@/reports/reportItem";
import { Badge } from "@/ui/content/Badge";

const STATE_STYLES = {
  queued: { icon: "time", color: "rising" },
  sent: { icon: "checkmark-circle", color: "success" },
  failed: { icon: "alert-circle", color: "error" },
} as const;

export function StateBadge({ report }: { report: ReportItem }): ReactNode {
  const { t } = useTranslation("reports");
  const state = getDisplayedState(report);
  return <Badge label={t(`states.${state}`)} {...STATE_STYLES[state]} />;
}
