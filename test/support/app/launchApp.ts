import { randomUUID } from "node:crypto";

import { configure } from "@testing-library/react-native";
import { deleteApp, getApps } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";

import { createDevRemoteServices } from "@/dev/app/createDevRemoteServices";
import { getControlUrl, readBackendConfig } from "@/dev/backend/config";
import { sendCommand } from "@/dev/backend/sendCommand";
import type { TestUser } from "@/dev/seed/users";
import type { PremiumStatus } from "@/domain/account/account";
import { createDeviceServices } from "@/test/support/app/deviceServices";
import { isNetworkConnected, setNetworkConnected } from "@/test/support/app/fakeNetwork";
import { type DeviceOptions, mountApp } from "@/test/support/app/mountApp";

const config = readBackendConfig();
const controlUrl = getControlUrl(config);

// The emulator starts a process at the first call of each function.
configure({ asyncUtilTimeout: 60_000 });

Object.assign(globalThis, globalThis.nodeFetchApi, {
  fetch: (url, init) =>
    isNetworkConnected() || String(url).startsWith(controlUrl)
      ? globalThis.nodeFetchApi.fetch(url, init)
      : Promise.reject(new TypeError("Network request failed")),
});

afterEach(async () => {
  setNetworkConnected(true);
  await Promise.all(getApps().map(deleteApp));
  await runCommand("clock", 0);
});

/** Runs a command of `npm run fake`. */
export function runCommand<Result>(...commandLine: (string | number)[]) {
  return sendCommand<Result>(controlUrl, commandLine);
}

async function connectDevice(deviceId: string, user?: TestUser) {
  const services = createDevRemoteServices(config, inMemoryPersistence, deviceId);
  if (user) await services.auth.signInWithPassword(user.email, user.password);
  return services;
}

/** Creates a login with no data. Its `call` reaches the emulated functions over HTTP. */
export async function createUser(status: PremiumStatus): Promise<TestUser> {
  const user = await runCommand<TestUser>("user", status);
  const { backend } = await connectDevice(randomUUID(), user);
  return { ...user, call: backend.call };
}

/** Renders the whole app against the emulators, through the Firebase SDK. */
export async function launchApp({ user, ...options }: DeviceOptions & { user?: TestUser } = {}) {
  const remoteServices = await connectDevice(user?.pushToken ?? randomUUID(), user);
  return mountApp({ ...createDeviceServices(), ...remoteServices }, options);
}
