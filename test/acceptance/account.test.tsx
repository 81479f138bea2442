import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";
import { deleteApp, getApp } from "firebase/app";

import { createDevRemoteServices } from "@/dev/app/createDevRemoteServices";
import { readBackendConfig } from "@/dev/backend/config";
import type { TestUser } from "@/dev/seed/users";
import { secureStorePersistence } from "@/services/auth/secureStorePersistence";
import { createDeviceServices } from "@/test/support/app/deviceServices";
import { setNetworkConnected } from "@/test/support/app/fakeNetwork";
import { fillField, pressButton, selectOption } from "@/test/support/app/formActions";
import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";
import { mountApp } from "@/test/support/app/mountApp";
import { callAuthApi, createEmail } from "@/test/support/authApi";

const mockSecureItems = new Map<string, string>();

// Only the native module is replaced, so that SecureStore still validates each key.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  getValueWithKeyAsync: async (key) => mockSecureItems.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => mockSecureItems.set(key, value),
  deleteValueWithKeyAsync: async (key) => mockSecureItems.delete(key),
}));

/** Requests a code from the current screen and enters the one that the SMTP server received. */
async function enterMailedCode(email: string) {
  await pressButton("Send me a code");
  await screen.findByText("Check your e-mail");
  const [mail] = await runCommand<{ subject: string }[]>("mails", email);
  await fillField("6-digit code", mail.subject.slice(0, 6));
}

async function submitPassword(email: string, password: string) {
  await selectOption("Password");
  await fillField("E-mail address", email);
  await fillField("Your password", password);
  await pressButton("Sign in");
}

/** Starts the app on the phone `deviceId`, whose session is kept in the secure store. */
function startPhone(deviceId: string, isOnline: boolean) {
  setNetworkConnected(isOnline);
  const services = createDevRemoteServices(readBackendConfig(), secureStorePersistence, deviceId);
  return mountApp({ ...createDeviceServices(), ...services }, { path: "/settings", isOnline });
}

async function restartOfflineWithExpiredToken(user: TestUser) {
  const deviceId = randomUUID();
  const { services } = await startPhone(deviceId, true);
  await services.auth.signInWithPassword(user.email, user.password);
  await screen.findByText("You are on the free plan");
  await screen.unmountAsync();
  await deleteApp(getApp(deviceId));
  mockSecureItems.forEach((session, key) =>
    mockSecureItems.set(key, session.replace(/"expirationTime":\d+/, '"expirationTime":1')),
  );
  return startPhone(deviceId, false);
}

it("creates an account with an e-mailed code", async () => {
  const email = createEmail();
  const app = await launchApp({ path: "/sign-in" });
  await fillField("E-mail address", ` ${email.toUpperCase()}`);

  await enterMailedCode(email);

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await app.services.backend.call("getAccount", null)).toMatchObject({ isPremium: false });
});

it("signs in with a password that was set in Settings", async () => {
  const user = await createUser("free");
  const app = await launchApp({ user, path: "/settings" });
  await pressButton("Password");
  await enterMailedCode(user.email);
  await fillField("New password", "a new password");
  await pressButton("Save the password");
  await pressButton("Sign out");
  await pressButton("Sign in");

  await submitPassword(user.email, "a new password");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await app.services.backend.call("getAccount", null)).toMatchObject({ id: user.id });
});

it("refuses the password of an unverified address", async () => {
  const email = createEmail();
  await callAuthApi("signUp", { email, password: "stranger password" });
  await launchApp({ path: "/sign-in" });

  await submitPassword(email, "stranger password");

  expect(await screen.findByText("The e-mail address or the password is wrong.")).toBeVisible();
});

it("deletes the account from Settings", async () => {
  const user = await createUser("premium");
  await launchApp({ user, path: "/settings" });
  await pressButton("Delete account");

  await pressButton("Delete my account");

  await screen.findByRole("button", { name: "Sign in" });
  await expect(user.call("getAccount", null)).rejects.toMatchObject({ reason: "unauthenticated" });
});

describe("a token that expired while the phone was offline", () => {
  it("keeps the user signed in after a failed request", async () => {
    const user = await createUser("free");
    const { services } = await restartOfflineWithExpiredToken(user);

    const request = services.backend.call("getAccount", null);

    await expect(request).rejects.toMatchObject({ reason: "network" });
    expect(await screen.findByText(user.email)).toBeVisible();
  });

  it("is renewed on reconnection", async () => {
    const user = await createUser("free");
    const app = await restartOfflineWithExpiredToken(user);

    await app.setOnline(true);

    expect(await app.services.backend.call("getAccount", null)).toMatchObject({ id: user.id });
  });
});
