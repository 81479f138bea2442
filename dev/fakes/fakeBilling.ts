import { sendCommand } from "@/dev/backend/sendCommand";
import type { StoreRecord } from "@/dev/fakes/fakeStore";
import { ApiError } from "@/domain/api/ApiError";
import type { Billing } from "@/services/billing/Billing";

const POLL_INTERVAL_MS = 3_000;

/** The phone's side of the fake store, which the backend at `controlUrl` holds. */
export function createFakeBilling(controlUrl: string): Billing {
  let currentUserId = "";

  async function callStore<Result>(...commandLine: string[]): Promise<Result> {
    try {
      return await sendCommand<Result>(controlUrl, commandLine);
    } catch (error) {
      throw new ApiError("service-unavailable", "The fake store did not answer", { cause: error });
    }
  }

  function fetchRecord(): Promise<StoreRecord | null> {
    return callStore("store-record", currentUserId);
  }

  return {
    setUserId(userId) {
      currentUserId = userId ?? "";
    },
    getPlans: () => callStore("store-plans"),
    purchase: (planId) => callStore("store-purchase", planId, currentUserId),
    restore: async () => (await fetchRecord())?.receipt ?? null,
    onEntitlementChange(listener) {
      let isListening = true;
      let lastExpiryTime: number | undefined;
      async function reportChange(): Promise<void> {
        // The request fails while the device is offline; the change then arrives on reconnection.
        const record = await fetchRecord().catch(() => null);
        if (!isListening || !record || record.subscription.expiresAt === lastExpiryTime) return;
        lastExpiryTime = record.subscription.expiresAt;
        listener(record.receipt);
      }
      void reportChange();
      const timer = setInterval(reportChange, POLL_INTERVAL_MS);
      return () => {
        isListening = false;
        clearInterval(timer);
      };
    },
  };
}
