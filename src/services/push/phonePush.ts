import * as Notifications from "expo-notifications";
import { object, string } from "yup";

import type { PushTarget, PushToken } from "@/domain/notifications/push";
import { stationCodeSchema } from "@/domain/stations/station";
import { recordIdSchema } from "@/domain/validation";
import { i18n } from "@/i18n/i18n";
import { getPermissionStatus } from "@/services/permission";
import type { Push } from "@/services/push/Push";

const stationTargetSchema = object({
  type: string()
    .required()
    .oneOf(["station"] as const),
  stationCode: stationCodeSchema,
});
const distressTargetSchema = object({
  type: string()
    .required()
    .oneOf(["distress"] as const),
  alertId: recordIdSchema,
});

function parseTarget(data: unknown): PushTarget | null {
  return stationTargetSchema.isValidSync(data) || distressTargetSchema.isValidSync(data)
    ? data
    : null;
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { value: data, platform: type === "ios" ? "ios" : "android" };
}

/** Android shows the permission prompt only once a channel exists. Does nothing on iOS. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync("flow", {
    name: i18n.t("channels.flow"),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync("distress", {
    name: i18n.t("channels.distress"),
    importance: Notifications.AndroidImportance.MAX,
  });
}

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const phonePush: Push = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  async register() {
    await createChannels();
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },
  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const target = parseTarget(response.notification.request.content.data);
      if (target) listener(target);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
