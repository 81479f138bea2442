import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/AppServices";
import { FailureBanner } from "@/sos/components/FailureBanner";
import { useSetSentAlert } from "@/sos/hooks/useSentAlert";
import { clearSendAttempt } from "@/sos/sendAttempt";
import { Button } from "@/ui/controls/Button";

export function CancelAlertButton({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation("sos");
  const { backend, dialogs } = useServices();
  const setSentAlert = useSetSentAlert();
  const cancellation = useMutation({
    mutationFn: () => backend.call("cancelDistressAlert", { id: alertId }),
    async onSuccess(alert) {
      clearSendAttempt();
      await setSentAlert(alert);
    },
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("cancel.title"),
      message: t("cancel.message"),
      confirmLabel: t("cancel.action"),
      cancelLabel: t("cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <>
      {cancellation.isError && <FailureBanner message={t("cancel.failed")} />}
      <Button
        variant="secondary"
        label={t("cancel.action")}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );
}
