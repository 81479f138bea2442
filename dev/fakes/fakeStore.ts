import { randomUUID } from "node:crypto";
import path from "node:path";

import { appendJsonLine, readJsonLines } from "@/dev/fakes/jsonLines";
import type { ReceiptVerifier, Subscription } from "@/functions/services/ServerServices";

export const STORE_MODES = ["purchased", "cancelled", "refused", "pending", "unavailable"] as const;

export type StoreRecord = { receipt: string; subscription: Subscription };

export type FakeStore = ReceiptVerifier & {
  /** The outcome of purchases made through this process. */
  mode: (typeof STORE_MODES)[number];
  /** Creates, renews or ends the user's one subscription, and returns its receipt. */
  setSubscriptionExpiry(userId: string, expiresAt: number): string;
  findRecord(userId: string): StoreRecord | null;
};

/** Stands in for an app store. Its records are in a file, which all function processes share. */
export function createFakeStore(stateDirectory: string): FakeStore {
  const logPath = path.join(stateDirectory, "subscriptions.jsonl");

  function readRecords(): StoreRecord[] {
    return readJsonLines(logPath);
  }

  function findRecord(userId: string): StoreRecord | null {
    return readRecords().findLast(({ subscription }) => subscription.userId === userId) ?? null;
  }

  return {
    mode: "purchased",
    findRecord,
    setSubscriptionExpiry(userId, expiresAt) {
      const receipt = findRecord(userId)?.receipt ?? randomUUID();
      const subscription = { id: `subscription-${userId}`, userId, expiresAt };
      appendJsonLine(logPath, { receipt, subscription });
      return receipt;
    },
    verifyReceipt: async (receipt) =>
      readRecords().findLast((record) => record.receipt === receipt)?.subscription ?? null,
  };
}
