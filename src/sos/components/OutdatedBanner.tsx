import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/useFormatters";
import { Banner } from "@/ui/feedback/Banner";

/** Warns that an alert may have changed after `outdatedSince`. Renders nothing if that is null. */
export function OutdatedBanner({ outdatedSince }: { outdatedSince: number | null }): ReactNode {
  const { t } = useTranslation("sos");
  const { formatTime } = useFormatters();
  if (outdatedSince === null) return null;

  const message = t("outdated", { time: formatTime(outdatedSince) });
  return <Banner icon="cloud-offline-outline" tone="warning" message={message} />;
}
