import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/useFormatters";
import { CancelAlertButton } from "@/sos/components/CancelAlertButton";
import { OutdatedBanner } from "@/sos/components/OutdatedBanner";
import { SentAlertCard } from "@/sos/components/SentAlertCard";
import { StartAlertCard } from "@/sos/components/StartAlertCard";
import { UndeliveredAlertCard } from "@/sos/components/UndeliveredAlertCard";
import type { SendAlert } from "@/sos/hooks/useSendAlert";
import type { SentAlertState } from "@/sos/hooks/useSentAlert";
import { clearSendAttempt } from "@/sos/sendAttempt";
import { Button } from "@/ui/controls/Button";
import { Banner } from "@/ui/feedback/Banner";

type Props = SentAlertState & { onStart(): void; onRetry: SendAlert };

/** The part of the SOS sheet that starts an alert and shows its state. */
export function AlertSection({ state, outdatedSince, onStart, onRetry }: Props): ReactNode {
  const { t } = useTranslation(["sos", "common"]);
  const { formatTime } = useFormatters();
  const retryLabel = t("common:actions.retry");

  switch (state.status) {
    case "idle":
      return <StartAlertCard onStart={onStart} />;
    case "locating":
    case "sending":
      return <UndeliveredAlertCard status={state.status} />;
    case "notSent": {
      const { alertId, message, failure } = state.attempt;
      return (
        <UndeliveredAlertCard status="notSent" failure={failure}>
          <Button label={retryLabel} onPress={() => onRetry(alertId, message)} />
          <Button variant="secondary" label={t("discard")} onPress={clearSendAttempt} />
        </UndeliveredAlertCard>
      );
    }
    case "nobodyNearby":
    case "notNotified":
      return (
        <UndeliveredAlertCard status={state.status} failure={state.retryFailure}>
          <OutdatedBanner outdatedSince={outdatedSince} />
          <Button
            variant="secondary"
            label={retryLabel}
            onPress={() => onRetry(state.alert.id, "")}
          />
          <CancelAlertButton alertId={state.alert.id} />
        </UndeliveredAlertCard>
      );
    case "sent":
      return (
        <SentAlertCard alert={state.alert}>
          <OutdatedBanner outdatedSince={outdatedSince} />
          <CancelAlertButton alertId={state.alert.id} />
        </SentAlertCard>
      );
    case "resolved":
    case "expired":
      return (
        <>
          <Banner
            icon={state.status === "expired" ? "time-outline" : "close-circle-outline"}
            tone={state.status === "expired" ? "warning" : "neutral"}
            message={t(`ended.${state.status}`, { time: formatTime(state.alert.createdAt) })}
          />
          <StartAlertCard onStart={onStart} />
        </>
      );
  }
}
