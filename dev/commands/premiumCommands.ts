import { addDays, addMonths } from "date-fns";
import { getAuth } from "firebase-admin/auth";
import { number, string } from "yup";

import type { DevCommand, DevContext } from "@/dev/backend/DevContext";
import { createDirectClient } from "@/dev/backend/directClient";
import { STORE_MODES } from "@/dev/fakes/fakeStore";
import type { Account } from "@/domain/account/account";
import type { Plan, PurchaseResult } from "@/services/billing/Billing";

const PLANS: Plan[] = [
  { id: "yearly", period: "year", priceLabel: "19,99\u00a0€" },
  { id: "monthly", period: "month", priceLabel: "2,99\u00a0€" },
];

/** Changes the subscription at the store, then has the server verify its receipt. */
async function changeSubscription(
  { services }: DevContext,
  email: string | undefined,
  expiresAt: number,
): Promise<Account> {
  const { uid } = await getAuth().getUserByEmail(
    string().label("email").required().validateSync(email),
  );
  const receipt = services.receiptVerifier.setSubscriptionExpiry(uid, expiresAt);
  return createDirectClient(services, { uid })("verifyPurchase", { receipt });
}

async function purchasePlan(
  { services: { clock, receiptVerifier: store } }: DevContext,
  [planId, userId = ""]: string[],
): Promise<PurchaseResult> {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new Error(`No plan has the ID ${planId}`);
  if (store.mode === "unavailable") throw new Error("The store is unavailable");
  if (store.mode !== "purchased") return { status: store.mode };

  const expiresAt = addMonths(clock.getTime(), plan.period === "year" ? 12 : 1).getTime();
  return { status: "purchased", receipt: store.setSubscriptionExpiry(userId, expiresAt) };
}

export const premiumCommands: DevCommand[] = [
  {
    name: "grant",
    parameters: "<email> [days]",
    description: "Give a user premium, for 30 days by default",
    run(context, [email, days]) {
      const dayCount = number().label("days").integer().positive().default(30).validateSync(days);
      const expiresAt = addDays(context.services.clock.getTime(), dayCount).getTime();
      return changeSubscription(context, email, expiresAt);
    },
  },
  {
    name: "expire",
    parameters: "<email>",
    description: "End a user's premium now",
    run: (context, [email]) => changeSubscription(context, email, context.services.clock.getTime()),
  },
  {
    name: "store",
    parameters: `<${STORE_MODES.join("|")}>`,
    description: "Choose how the store answers the Paywall",
    async run({ services }, [mode]) {
      const modeSchema = string().label("mode").required().oneOf(STORE_MODES);
      services.receiptVerifier.mode = modeSchema.validateSync(mode);
    },
  },
  {
    name: "store-plans",
    parameters: "",
    description: "List the plans on sale",
    run: async ({ services }) => (services.receiptVerifier.mode === "unavailable" ? [] : PLANS),
  },
  {
    name: "store-purchase",
    parameters: "<planId> <userId>",
    description: "Buy a plan at the store, without sending its receipt to the server",
    run: purchasePlan,
  },
  {
    name: "store-record",
    parameters: "<userId>",
    description: "Show a user's subscription and receipt at the store",
    run: async ({ services }, [userId = ""]) => services.receiptVerifier.findRecord(userId),
  },
];
