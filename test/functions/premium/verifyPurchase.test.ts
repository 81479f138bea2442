import { millisecondsInDay } from "date-fns/constants";
import { range } from "es-toolkit";
import pMap from "p-map";

import type { TestUser } from "@/dev/seed/users";
import { MAX_RECEIPT_LENGTH } from "@/domain/premium/receipt";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const EXPIRY_TIME = START_TIME + 30 * millisecondsInDay;

let server: TestServer;
let store: TestServer["services"]["receiptVerifier"];
let user: TestUser;
let receipt: string;

beforeEach(async () => {
  server = await startTestServer();
  store = server.services.receiptVerifier;
  user = await server.createUser("free");
  receipt = store.setSubscriptionExpiry(user.id, EXPIRY_TIME);
});

it("returns the account with the expiry that the store reports", async () => {
  const account = await user.call("verifyPurchase", { receipt });

  expect(account).toMatchObject({ id: user.id, isPremium: true, premiumUntil: EXPIRY_TIME });
});

it("stores the entitlement", async () => {
  const account = await user.call("verifyPurchase", { receipt });

  expect(await user.call("getAccount", null)).toEqual(account);
});

it("adds no time when a receipt is sent again", async () => {
  await user.call("verifyPurchase", { receipt });
  server.advanceClock(millisecondsInDay);

  expect((await user.call("verifyPurchase", { receipt })).premiumUntil).toBe(EXPIRY_TIME);
});

it("grants nothing for a forged receipt", async () => {
  const result = user.call("verifyPurchase", { receipt: "forged" });

  await expect(result).rejects.toMatchObject({ reason: "invalid-receipt" });
  expect((await user.call("getAccount", null)).premiumUntil).toBeNull();
});

it("grants nothing for the receipt of another account", async () => {
  const otherUser = await server.createUser("free");

  const result = otherUser.call("verifyPurchase", { receipt });

  await expect(result).rejects.toMatchObject({ reason: "invalid-receipt" });
  expect((await otherUser.call("getAccount", null)).premiumUntil).toBeNull();
});

it("ends premium when the store has ended the subscription early", async () => {
  await user.call("verifyPurchase", { receipt });
  store.setSubscriptionExpiry(user.id, START_TIME);

  const account = await user.call("verifyPurchase", { receipt });

  expect(account).toMatchObject({ isPremium: false, premiumUntil: START_TIME });
});

it("keeps premium when the receipt of an older subscription arrives", async () => {
  await user.call("verifyPurchase", { receipt });
  const olderSubscription = { id: "other/store", userId: user.id, expiresAt: START_TIME - 1 };
  jest.spyOn(store, "verifyReceipt").mockResolvedValue(olderSubscription);

  const account = await user.call("verifyPurchase", { receipt: "older" });

  expect(account).toMatchObject({ isPremium: true, premiumUntil: EXPIRY_TIME });
});

it("reports a store failure as temporary", async () => {
  jest.spyOn(store, "verifyReceipt").mockRejectedValue(new Error("Connection reset"));

  const result = user.call("verifyPurchase", { receipt });

  await expect(result).rejects.toMatchObject({ reason: "service-unavailable" });
});

it.each([
  ["empty", ""],
  ["oversized", "x".repeat(MAX_RECEIPT_LENGTH + 1)],
])("refuses an %s receipt", async (_name, invalidReceipt) => {
  const result = user.call("verifyPurchase", { receipt: invalidReceipt });

  await expect(result).rejects.toMatchObject({ reason: "invalid-input" });
});

it("refuses the 31st receipt within an hour", async () => {
  await pMap(range(30), () => user.call("verifyPurchase", { receipt }), { concurrency: 1 });

  const result = user.call("verifyPurchase", { receipt });

  await expect(result).rejects.toMatchObject({ reason: "rate-limited" });
});
