import type { PushTarget, PushToken } from "@/domain/notifications/push";
import type { PermissionStatus } from "@/services/permission";

export type Push = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns this phone's device token. */
  register(): Promise<PushToken>;
  /** Invalidates the device token and removes the delivered notifications. */
  unregister(): Promise<void>;
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** Calls `listener` once for each tapped notification, including one that started the app. */
  onOpen(listener: (target: PushTarget) => void): () => void;
};
