import type { Account } from "@/domain/account/account";
import { getErrorReason } from "@/domain/api/ApiError";
import type { AppServices } from "@/services/AppServices";

type Services = Pick<AppServices, "backend" | "billing">;

export type CheckoutRequest =
  | { type: "purchase"; planId: string }
  | { type: "restore" }
  | { type: "activate"; receipt: string };

/** `unconfirmed`: the store issued `receipt`, but the server gave no verdict on it. */
export type CheckoutOutcome =
  | { status: "activated" | "expired"; account: Account }
  | { status: "unconfirmed"; receipt: string }
  | { status: "cancelled" | "refused" | "pending" | "nothing-to-restore" };

async function activateReceipt({ backend }: Services, receipt: string): Promise<CheckoutOutcome> {
  try {
    const account = await backend.call("verifyPurchase", { receipt });
    return { status: account.isPremium ? "activated" : "expired", account };
  } catch (error) {
    if (getErrorReason(error) === "invalid-receipt") throw error;
    return { status: "unconfirmed", receipt };
  }
}

/** Obtains a receipt as `request` says, and has the server verify it. */
export async function runCheckout(
  services: Services,
  request: CheckoutRequest,
): Promise<CheckoutOutcome> {
  switch (request.type) {
    case "purchase": {
      const result = await services.billing.purchase(request.planId);
      return result.status === "purchased" ? activateReceipt(services, result.receipt) : result;
    }
    case "restore": {
      const receipt = await services.billing.restore();
      return receipt === null
        ? { status: "nothing-to-restore" }
        : activateReceipt(services, receipt);
    }
    case "activate":
      return activateReceipt(services, request.receipt);
  }
}
