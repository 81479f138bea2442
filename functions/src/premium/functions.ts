import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { PremiumApi } from "@/domain/premium/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { refreshSubscriptions } from "@/functions/premium/refreshSubscriptions";
import { verifyPurchase } from "@/functions/premium/verifyPurchase";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createPremiumFunctions(
  services: ServerServices,
): Callables<PremiumApi> & { refreshSubscriptions: ScheduleFunction } {
  return {
    verifyPurchase: createUserCallable(services, verifyPurchase),
    refreshSubscriptions: onSchedule({ schedule: "every 10 minutes", timeoutSeconds: 540 }, () =>
      refreshSubscriptions(services),
    ),
  };
}
