import type { PushRegistration, PushUnregistration } from "@/domain/notifications/registration";

export type NotificationsApi = {
  registerPushToken(input: PushRegistration): null;
  unregisterPushToken(input: PushUnregistration): null;
};
