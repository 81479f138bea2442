import { Mutex } from "es-toolkit";
import pTimeout from "p-timeout";
import { object } from "yup";

import {
  type PushRegistration,
  pushUnregistrationSchema,
} from "@/domain/notifications/registration";
import type { RemoteServices } from "@/services/AppServices";
import { createPersistedStore } from "@/storage/persistedStore";

/** Offline, the system's push service can leave a request pending indefinitely. */
const DEVICE_TIMEOUT = { milliseconds: 20_000 };

type Services = Pick<RemoteServices, "backend" | "push">;

type PushSettings = Omit<PushRegistration, "token"> & {
  /** Null if the phone must receive no push. */
  userId: string | null;
};

/** The registration that the server may hold for this phone. It outlives an offline sign-out. */
const pushStore = createPersistedStore(
  "push",
  object({ registration: pushUnregistrationSchema.nullable().default(null) }),
);

const syncMutex = new Mutex();

export function isStoredPushToken(tokenValue: string): boolean {
  return pushStore.registration?.tokenValue === tokenValue;
}

async function unregisterPreviousUser(
  { backend, push }: Services,
  userId: string | null,
): Promise<void> {
  const { registration } = pushStore;
  if (!registration || registration.userId === userId) return;
  // Either step alone stops the pushes, so neither waits for the other.
  await Promise.all([
    backend.call("unregisterPushToken", registration),
    // A next user needs the device's token, and must not depend on its removal.
    userId === null && pTimeout(push.unregister(), DEVICE_TIMEOUT),
  ]);
  pushStore.registration = null;
}

async function registerCurrentUser(
  { backend, push }: Services,
  { userId, language, timeZone }: PushSettings,
): Promise<void> {
  if (userId === null) return;
  const token = await pTimeout(push.register(), DEVICE_TIMEOUT);
  // Stored first, because the server may accept a request whose response is lost.
  pushStore.registration = { userId, tokenValue: token.value };
  await backend.call("registerPushToken", { token, language, timeZone });
}

/** Makes this phone receive the pushes of `settings.userId` only. Safe to repeat after a failure. */
export async function syncPushRegistration(
  services: Services,
  settings: PushSettings,
): Promise<void> {
  await syncMutex.acquire();
  try {
    await unregisterPreviousUser(services, settings.userId);
    await registerCurrentUser(services, settings);
  } finally {
    syncMutex.release();
  }
}
