import type { ReceiptVerifier } from "@/functions/services/ServerServices";

export type FakeStore = ReceiptVerifier;

export function createFakeStore(_stateDirectory: string): FakeStore {
  return { verifyReceipt: async () => null };
}
