import type { NotificationsApi } from "@/domain/notifications/api";
import { type Callables, createPublicCallable, createUserCallable } from "@/functions/api/callable";
import { registerPushToken, unregisterPushToken } from "@/functions/notifications/pushTokens";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createNotificationFunctions(services: ServerServices): Callables<NotificationsApi> {
  return {
    registerPushToken: createUserCallable(services, registerPushToken),
    unregisterPushToken: createPublicCallable(services, unregisterPushToken),
  };
}
