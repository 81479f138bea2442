import { millisecondsInHour } from "date-fns/constants";

import type { Account } from "@/domain/account/account";
import { ApiError } from "@/domain/api/ApiError";
import { receiptInputSchema } from "@/domain/premium/receipt";
import { convertToAccount } from "@/functions/account/getAccount";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { enforceUserRateLimit } from "@/functions/api/rateLimit";
import { fetchSubscription } from "@/functions/premium/fetchSubscription";
import { saveSubscription } from "@/functions/premium/subscriptions";

const RATE_LIMIT = { name: "verifyPurchase", maxCount: 30, windowMs: millisecondsInHour };

export async function verifyPurchase(context: UserContext, input: unknown): Promise<Account> {
  const { receipt } = parseInput(receiptInputSchema, input);
  await enforceUserRateLimit(context, RATE_LIMIT);

  const subscription = await fetchSubscription(context.services, receipt);
  if (subscription?.userId !== context.user.id) {
    throw new ApiError("invalid-receipt", "The store did not issue receipt to the caller");
  }

  const entitlement = await saveSubscription(subscription, receipt, context.now);
  return convertToAccount({ ...context.user, ...entitlement });
}
