import * as Notifications from "expo-notifications";

import { phonePush } from "@/services/push/phonePush";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);

const STATION_TARGET = { type: "station", stationCode: "V271201001" };

function buildResponse(data: unknown) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

/** Subscribes to taps, taps a notification that carries `data`, and returns the subscriber. */
function tapNotification(data: unknown) {
  const listener = jest.fn();
  phonePush.onOpen(listener);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));
  return listener;
}

it.each([
  { granted: true, canAskAgain: true, expected: "granted" },
  { granted: false, canAskAgain: true, expected: "undetermined" },
  { granted: false, canAskAgain: false, expected: "denied" },
])("reports the permission as $expected", async ({ expected, ...response }) => {
  notifications.getPermissionsAsync.mockResolvedValueOnce(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await phonePush.getPermission()).toBe(expected);
});

it("creates separate Android channels for flow and distress", async () => {
  await phonePush.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ["flow", { importance: Notifications.AndroidImportance.HIGH }],
    ["distress", { importance: Notifications.AndroidImportance.MAX }],
  ]);
});

it("creates the channels before it asks for permission", async () => {
  await phonePush.requestPermission();

  const channelCallOrder = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    Math.max(...channelCallOrder),
  );
});

it.each(["ios", "android"] as const)("returns the %s token with its platform", async (type) => {
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type, data: "token" });

  expect(await phonePush.register()).toEqual({ value: "token", platform: type });
});

it("reports the target of a tap while the app runs", () => {
  expect(tapNotification(STATION_TARGET)).toHaveBeenCalledWith(STATION_TARGET);
});

it.each([
  undefined,
  null,
  {},
  { type: "station", stationCode: "../settings" },
  { type: "distress", alertId: "1" },
])("ignores a tap whose data is %j", (data) => {
  expect(tapNotification(data)).not.toHaveBeenCalled();
});

describe("the tap that started the app", () => {
  beforeEach(() => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(STATION_TARGET));
  });

  it("is reported to the first subscriber", () => {
    const listener = jest.fn();

    phonePush.onOpen(listener);

    expect(listener.mock.calls).toEqual([[STATION_TARGET]]);
  });

  it("is cleared, so that it opens its target only once", () => {
    phonePush.onOpen(jest.fn());

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
