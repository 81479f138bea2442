import "@/dev/browser/browser.css";

import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";

import { BACKEND_ADDRESS } from "@/dev/app/backendAddress";
import { createDevRemoteServices } from "@/dev/app/createDevRemoteServices";
import { DevRoot } from "@/dev/app/DevRoot";
import { TEST_PASSWORD } from "@/dev/backend/config";
import { browserServices } from "@/dev/browser/browserServices";

const deviceId = localStorage.getItem("deviceId") ?? crypto.randomUUID();
localStorage.setItem("deviceId", deviceId);

const services = {
  ...browserServices,
  ...createDevRemoteServices(BACKEND_ADDRESS, browserLocalPersistence, deviceId),
};

/** `?login=<email>` signs in with a test login; `?notifications=denied` denies that permission. */
async function applyUrlParameters(parameters: URLSearchParams): Promise<void> {
  if (parameters.get("notifications") === "denied") services.push.setPermission("denied");
  const email = parameters.get("login");
  if (email) await services.auth.signInWithPassword(email, TEST_PASSWORD);
}

void applyUrlParameters(new URLSearchParams(location.search)).finally(() =>
  registerRootComponent(() => <DevRoot services={services} />),
);
