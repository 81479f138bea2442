import { getDeliveryStatus } from "@/domain/sos/deliveryStatus";
import {
  distressRequestSchema,
  getDistressState,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";

const REQUEST = { id: "7f3c1c0e-52f1-4a43-9d1b-0c6a3f1e8b27", position: { lat: 46, lon: 5 } };

const ALERT: SentDistressAlert = {
  id: REQUEST.id,
  state: "active",
  createdAt: 0,
  expiresAt: 1_000,
  recipientsCount: 0,
  notifiedCount: 0,
  acknowledgedCount: 0,
  isNotifying: false,
};

describe("getDistressState", () => {
  it.each([
    { state: "active", now: 999, expected: "active" },
    { state: "active", now: 1_000, expected: "expired" },
    { state: "resolved", now: 1_000, expected: "resolved" },
  ] as const)("maps $state at $now ms to $expected", ({ state, now, expected }) => {
    expect(getDistressState({ ...ALERT, state }, now)).toBe(expected);
  });
});

describe("getDeliveryStatus", () => {
  it.each([
    ["nobodyNearby", {}],
    ["sending", { recipientsCount: 2, isNotifying: true }],
    ["notNotified", { recipientsCount: 2 }],
    ["sent", { recipientsCount: 2, notifiedCount: 1 }],
    ["sent", { recipientsCount: 2, acknowledgedCount: 1 }],
  ])("returns %s for %j", (expected, fields) => {
    expect(getDeliveryStatus({ ...ALERT, ...fields })).toBe(expected);
  });
});

describe("distressRequestSchema", () => {
  it.each([undefined, null, "  "])("reads the message %j as empty", (message) => {
    expect(distressRequestSchema.validateSync({ ...REQUEST, message }).message).toBe("");
  });

  it.each([
    { length: 140, expected: true },
    { length: 141, expected: false },
  ])("validates a message of $length characters as $expected", ({ length, expected }) => {
    const request = { ...REQUEST, message: "é".repeat(length) };

    expect(distressRequestSchema.isValidSync(request)).toBe(expected);
  });

  it.each([
    { id: "users/abc" },
    { position: undefined },
    { position: { lat: 91, lon: 5 } },
    { position: { lat: 46, lon: 5, accuracyMetres: -1 } },
    { position: { lat: 46, lon: 5, accuracyMetres: "Infinity" } },
  ])("rejects %j", (fields) => {
    expect(distressRequestSchema.isValidSync({ ...REQUEST, ...fields })).toBe(false);
  });
});
