import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ActiveDistressAlert } from "@/domain/sos/distressAlert";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { FailureBanner } from "@/sos/components/FailureBanner";
import { useAcknowledgement } from "@/sos/hooks/useDistressAlert";
import { Button } from "@/ui/controls/Button";
import { Banner } from "@/ui/feedback/Banner";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";

export function AcknowledgeButton({ alert }: { alert: ActiveDistressAlert }): ReactNode {
  const { t } = useTranslation("distress");
  const getErrorMessage = useErrorMessage();
  const { mutate, error, isPending, isSuccess } = useAcknowledgement(alert.id);
  useAnnouncement(isSuccess ? t("acknowledged") : undefined);

  function acknowledgeAlert(): void {
    mutate(undefined, {
      onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
      onError: () => void notificationAsync(NotificationFeedbackType.Error),
    });
  }

  if (alert.hasAcknowledged) {
    return <Banner icon="checkmark-circle" tone="success" message={t("acknowledged")} />;
  }
  return (
    <>
      {error && (
        <FailureBanner message={t("acknowledgeFailed", { reason: getErrorMessage(error) })} />
      )}
      <Button
        icon="walk"
        label={t("acknowledge")}
        isLoading={isPending}
        onPress={acknowledgeAlert}
      />
    </>
  );
}
