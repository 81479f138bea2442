import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccount, useSetAccount } from "@/account/hooks/useAccount";
import { useErrorMessage } from "@/i18n/useErrorMessage";
import { useNotificationPermission } from "@/notifications/useNotificationPermission";
import { useServices } from "@/services/AppServices";
import { showToast } from "@/ui/feedback/Toast";

type Visibility = { isVisible: boolean; isSaving: boolean; setVisible(value: boolean): void };

export function useVisibility(): Visibility {
  const { t } = useTranslation("presence");
  const getErrorMessage = useErrorMessage();
  const { backend } = useServices();
  const { data: account } = useAccount();
  const setAccount = useSetAccount();
  const notifications = useNotificationPermission();

  /** A visible user receives distress alerts, which need the notification permission. */
  function explainDistressAlerts(): void {
    showToast(t(notifications.status === "denied" ? "turnedOnWithoutPush" : "turnedOn"));
    if (notifications.status === "undetermined") void notifications.requestPermission();
  }

  const mutation = useMutation({
    mutationFn: (visibleToOthers: boolean) => backend.call("setVisibility", { visibleToOthers }),
    onSuccess(_output, visibleToOthers) {
      if (account) setAccount({ ...account, visibleToOthers });
      if (visibleToOthers) explainDistressAlerts();
      else showToast(t("turnedOff"));
    },
    onError(error, visibleToOthers) {
      const reason = getErrorMessage(error);
      showToast(t(visibleToOthers ? "stillHidden" : "stillVisible", { reason }));
    },
  });

  return {
    isVisible: mutation.isPending ? mutation.variables : (account?.visibleToOthers ?? false),
    isSaving: mutation.isPending,
    setVisible: (value) => mutation.mutate(value),
  };
}
