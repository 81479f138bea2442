import { useMutation, useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { useSetAccount } from "@/account/hooks/useAccount";
import { type CheckoutOutcome, type CheckoutRequest, runCheckout } from "@/premium/checkout";
import { useAccess } from "@/premium/hooks/useAccess";
import { useGatedAction } from "@/premium/hooks/useGatedAction";
import { useServices } from "@/services/AppServices";
import { showToast } from "@/ui/feedback/Toast";
import { closeScreen } from "@/ui/layout/closeScreen";

export type Checkout = {
  pendingRequest: CheckoutRequest | undefined;
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
  startCheckout(request: CheckoutRequest): void;
};

const MUTATION_KEY = ["checkout"];

/** Runs one purchase or restore at a time, after Sign-in if needed. Success closes the screen. */
export function useCheckout(): Checkout {
  const { t } = useTranslation("premium");
  const services = useServices();
  const queryClient = useQueryClient();
  const access = useAccess();
  const setAccount = useSetAccount();
  const { mutate, data, error, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (request: CheckoutRequest) => runCheckout(services, request),
    onSuccess(outcome) {
      if ("account" in outcome) setAccount(outcome.account);
    },
  });

  function closeIfActivated({ status }: CheckoutOutcome): void {
    if (status !== "activated") return;
    void notificationAsync(NotificationFeedbackType.Success);
    closeScreen();
    showToast(t("outcomes.activated"));
  }

  const startCheckout = useGatedAction("account", (request: CheckoutRequest) => {
    // The account that has just signed in can already be premium.
    if (access === "premium" || queryClient.isMutating({ mutationKey: MUTATION_KEY })) return;
    // Unlike the mutation's own callback, this one does not run once the screen is closed.
    mutate(request, { onSuccess: closeIfActivated });
  });

  return { pendingRequest: isPending ? variables : undefined, outcome: data, error, startCheckout };
}
