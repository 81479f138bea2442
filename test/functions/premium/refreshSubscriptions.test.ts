import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { TestUser } from "@/dev/seed/users";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const PERIOD_MS = 30 * millisecondsInDay;

let server: TestServer;
let store: TestServer["services"]["receiptVerifier"];
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  store = server.services.receiptVerifier;
  user = await server.createUser("free");
  const receipt = store.setSubscriptionExpiry(user.id, START_TIME + PERIOD_MS);
  await user.call("verifyPurchase", { receipt });
});

async function refreshAfter(durationMs: number) {
  server.advanceClock(durationMs);
  await server.runSchedule("refreshSubscriptions");
  return user.call("getAccount", null);
}

it("extends premium after a renewal, with no request from the app", async () => {
  store.setSubscriptionExpiry(user.id, START_TIME + 2 * PERIOD_MS);

  const account = await refreshAfter(PERIOD_MS);

  expect(account).toMatchObject({ isPremium: true, premiumUntil: START_TIME + 2 * PERIOD_MS });
});

it("checks at the expiry time even if the last check is recent", async () => {
  await refreshAfter(PERIOD_MS - millisecondsInHour);

  expect((await refreshAfter(millisecondsInHour)).isPremium).toBe(false);
});

it("ends premium within a day of a refund", async () => {
  store.setSubscriptionExpiry(user.id, START_TIME);

  expect((await refreshAfter(millisecondsInDay)).isPremium).toBe(false);
});

it("ends premium when the store no longer recognises the receipt", async () => {
  jest.spyOn(store, "verifyReceipt").mockResolvedValue(null);

  expect((await refreshAfter(millisecondsInDay)).isPremium).toBe(false);
});

it("restores premium when the store collects a late payment", async () => {
  await refreshAfter(PERIOD_MS);
  store.setSubscriptionExpiry(user.id, START_TIME + 2 * PERIOD_MS);

  expect((await refreshAfter(millisecondsInDay)).isPremium).toBe(true);
});

it("keeps premium while the store is down", async () => {
  jest.spyOn(store, "verifyReceipt").mockRejectedValue(new Error("Connection reset"));

  expect((await refreshAfter(millisecondsInDay)).isPremium).toBe(true);
});

it("retries an hour after a store failure", async () => {
  store.setSubscriptionExpiry(user.id, START_TIME + 2 * PERIOD_MS);
  jest.spyOn(store, "verifyReceipt").mockRejectedValueOnce(new Error("Connection reset"));
  await refreshAfter(PERIOD_MS);

  expect((await refreshAfter(millisecondsInHour)).premiumUntil).toBe(START_TIME + 2 * PERIOD_MS);
});

it("asks the store once when the schedule fires twice", async () => {
  const verifyReceipt = jest.spyOn(store, "verifyReceipt");

  await refreshAfter(millisecondsInDay);
  await refreshAfter(0);

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

it("stops checking 60 days after the expiry", async () => {
  await refreshAfter(PERIOD_MS + 60 * millisecondsInDay);
  const verifyReceipt = jest.spyOn(store, "verifyReceipt");

  await refreshAfter(millisecondsInDay);

  expect(verifyReceipt).not.toHaveBeenCalled();
});
