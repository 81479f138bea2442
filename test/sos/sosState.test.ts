import { millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";

import type { SentDistressAlert } from "@/domain/sos/distressAlert";
import { getSosState, type SendAttempt } from "@/sos/sosState";

const FAILED_ATTEMPT: SendAttempt = {
  alertId: "first",
  userId: "user",
  message: "",
  startedAt: 0,
  status: "notSent",
  failure: "unconfirmed",
};

const ALERT: SentDistressAlert = {
  id: "first",
  state: "active",
  createdAt: 0,
  expiresAt: 2 * millisecondsInHour,
  recipientsCount: 1,
  notifiedCount: 1,
  acknowledgedCount: 0,
  isNotifying: false,
};

it("reports the server's alert when only the response to the attempt was lost", () => {
  expect(getSosState(FAILED_ATTEMPT, ALERT, 0).status).toBe("sent");
});

it("reports a failed attempt rather than an earlier cancelled alert", () => {
  const attempt = { ...FAILED_ATTEMPT, alertId: "second" };

  expect(getSosState(attempt, { ...ALERT, state: "resolved" }, 0).status).toBe("notSent");
});

it.each([
  { ageHours: 1.99, expected: "sent" },
  { ageHours: 2, expected: "expired" },
  { ageHours: 4, expected: "idle" },
])("reports a cached alert as $expected after $ageHours h", ({ ageHours, expected }) => {
  expect(getSosState(null, ALERT, ageHours * millisecondsInHour).status).toBe(expected);
});

it.each([
  { ageHours: 1.99, expected: "notSent" },
  { ageHours: 2, expected: "idle" },
])("reports a failed attempt as $expected after $ageHours h", ({ ageHours, expected }) => {
  expect(getSosState(FAILED_ATTEMPT, null, ageHours * millisecondsInHour).status).toBe(expected);
});

it("never reports sent without an accepted push or an acknowledgement", () => {
  const attempts = fc
    .constantFrom("locating", "sending", "notSent")
    .map((status) => ({ ...FAILED_ATTEMPT, status }));
  const alerts = fc
    .record({
      state: fc.constantFrom("active", "resolved", "expired"),
      recipientsCount: fc.nat(3),
      isNotifying: fc.boolean(),
    })
    .map((fields) => ({ ...ALERT, ...fields, notifiedCount: 0 }));

  fc.assert(
    fc.property(
      fc.option(attempts),
      fc.option(alerts),
      fc.nat(5 * millisecondsInHour),
      (attempt, alert, now) => {
        expect(getSosState(attempt, alert, now).status).not.toBe("sent");
      },
    ),
  );
});
