import { millisecondsInDay } from "date-fns/constants";

import { startAlertFixture } from "@/test/functions/alerts/alertFixture";

let fixture: Awaited<ReturnType<typeof startAlertFixture>>;

beforeEach(async () => {
  fixture = await startAlertFixture();
});

function setRemainingDays(dayCount: number) {
  const { clock, receiptVerifier } = fixture.server.services;
  const expiresAt = clock.getTime() + dayCount * millisecondsInDay;
  const receipt = receiptVerifier.setSubscriptionExpiry(fixture.user.id, expiresAt);
  return fixture.user.call("verifyPurchase", { receipt });
}

it("restarts alert baselines when a lapsed user renews", async () => {
  await setRemainingDays(0);
  await setRemainingDays(30);

  await fixture.pollFlow(50);

  expect(await fixture.listEvents()).toEqual([]);
});

it("keeps alert baselines when an active subscription is extended", async () => {
  await setRemainingDays(400);

  await fixture.pollFlow(50);

  expect(await fixture.listEvents()).toHaveLength(1);
});
