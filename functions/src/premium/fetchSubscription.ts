import pTimeout from "p-timeout";

import { ApiError } from "@/domain/api/ApiError";
import { logError } from "@/functions/log";
import type { ServerServices, Subscription } from "@/functions/services/ServerServices";

const STORE_TIMEOUT_MS = 10_000;

/** Returns null if the store did not issue `receipt`. Throws `service-unavailable` if it fails. */
export async function fetchSubscription(
  { receiptVerifier }: ServerServices,
  receipt: string,
): Promise<Subscription | null> {
  try {
    return await pTimeout(receiptVerifier.verifyReceipt(receipt), {
      milliseconds: STORE_TIMEOUT_MS,
    });
  } catch (error) {
    logError("receipt-verification-failed", error);
    throw new ApiError("service-unavailable", "The store did not answer", { cause: error });
  }
}
