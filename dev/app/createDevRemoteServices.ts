import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";

import {
  type BackendAddress,
  getControlUrl,
  getFunctionsUrl,
  PROJECT_ID,
} from "@/dev/backend/config";
import { createFakeBilling } from "@/dev/fakes/fakeBilling";
import { createFakePhonePush, type FakePhonePush } from "@/dev/fakes/fakePhonePush";
import type { RemoteServices } from "@/services/AppServices";
import { createFirebaseAuth } from "@/services/auth/firebaseAuth";
import { createFirebaseBackend } from "@/services/backend/firebaseBackend";

/** Connects to the emulators and the fakes. `deviceId` is also the device's push token. */
export function createDevRemoteServices(
  address: BackendAddress,
  persistence: Persistence,
  deviceId: string,
): RemoteServices & { push: FakePhonePush } {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" }, deviceId);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${address.host}:${address.ports.auth}`, {
    disableWarnings: true,
  });
  return {
    auth: createFirebaseAuth(auth),
    backend: createFirebaseBackend(app, getFunctionsUrl(address)),
    billing: createFakeBilling(getControlUrl(address)),
    push: createFakePhonePush(deviceId),
  };
}
