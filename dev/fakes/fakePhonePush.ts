import type { PushTarget } from "@/domain/notifications/push";
import type { PermissionStatus } from "@/services/permission";
import type { Push } from "@/services/push/Push";

export type FakePhonePush = Push & {
  tokenValue: string;
  setPermission(status: PermissionStatus): void;
  /** Acts as a tap. Before the app listens, it acts as the tap that starts the app. */
  openNotification(target: PushTarget): void;
};

export function createFakePhonePush(tokenValue: string): FakePhonePush {
  let permission: PermissionStatus = "granted";
  let openListener: ((target: PushTarget) => void) | null = null;
  const unhandledTargets: PushTarget[] = [];

  function deliverTargets(): void {
    if (!openListener) return;
    for (const target of unhandledTargets.splice(0)) openListener(target);
  }

  return {
    tokenValue,
    setPermission(status) {
      permission = status;
    },
    openNotification(target) {
      unhandledTargets.push(target);
      deliverTargets();
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    register: async () => ({ value: tokenValue, platform: "android" }),
    unregister: async () => undefined,
    onTokenChange: () => () => undefined,
    onOpen(listener) {
      openListener = listener;
      deliverTargets();
      return () => {
        openListener = null;
      };
    },
  };
}
