import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isAlertActive } from "@/domain/sos/distressAlert";
import { AcknowledgeButton } from "@/sos/components/AcknowledgeButton";
import { DistressDetail } from "@/sos/components/DistressDetail";
import { DistressFallback } from "@/sos/components/DistressFallback";
import { EmergencyCallButton } from "@/sos/components/EmergencyCallButton";
import { OutdatedBanner } from "@/sos/components/OutdatedBanner";
import { useDistressAlert } from "@/sos/hooks/useDistressAlert";
import { useNow } from "@/ui/hooks/useNow";
import { ScrollScreen } from "@/ui/layout/ScrollScreen";

/** Offers 112 in every state, including those in which the alert cannot be shown. */
export function DistressScreen({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation("distress");
  const now = useNow();
  const { alert, error, outdatedSince, refetch } = useDistressAlert(alertId);
  if (alert?.isSender) return <Redirect href="/sos" />;

  const activeAlert = alert && isAlertActive(alert, now) ? alert : null;
  return (
    <ScrollScreen
      title={t("title")}
      footer={
        <>
          {activeAlert && <AcknowledgeButton alert={activeAlert} />}
          <EmergencyCallButton />
        </>
      }
    >
      {activeAlert ? (
        <>
          <OutdatedBanner outdatedSince={outdatedSince} />
          <DistressDetail alert={activeAlert} />
        </>
      ) : (
        <DistressFallback endedAlert={alert} error={error} onRetry={refetch} />
      )}
    </ScrollScreen>
  );
}
