import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { LapsedBanner } from "@/premium/components/LapsedBanner";
import { Banner, OfflineBanner } from "@/ui/feedback/Banner";

/** States each reason for which alerts cannot arrive or be edited. */
export function AlertBanners(): ReactNode {
  const { t } = useTranslation(["alerts", "common"]);
  const { status, requestPermission } = useNotificationPermission();
  const hasEnabledRule = useAlertRules().data?.some((rule) => rule.enabled);
  // Without a rule, saving the first one shows the system prompt.
  const isPermissionMissing = status === "denied" || (status === "undetermined" && hasEnabledRule);

  return (
    <>
      <OfflineBanner />
      <LapsedBanner message={t("lapsed")} />
      {isPermissionMissing && (
        <Banner
          icon="notifications-off-outline"
          tone="warning"
          message={t("notificationsOff")}
          action={{
            label: t(status === "denied" ? "common:actions.openSettings" : "common:actions.allow"),
            onPress: requestPermission,
          }}
        />
      )}
    </>
  );
}
