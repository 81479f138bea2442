import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakePhonePush } from "@/dev/fakes/fakePhonePush";
import type { PushToken } from "@/domain/notifications/push";
import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { pressButton } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";

const UNREGISTRATION = { userId: AUTH_USER.id, tokenValue: "first-token" };

/** Like expo-notifications, emits the token at each `register` call as well as at a change. */
function createPush() {
  let token: PushToken = { value: "first-token", platform: "android" };
  let tokenListener: (token: PushToken) => void;
  return {
    ...createFakePhonePush(token.value),
    register: jest.fn(async () => {
      setTimeout(() => tokenListener(token));
      return token;
    }),
    unregister: jest.fn(async () => undefined),
    onTokenChange(listener) {
      tokenListener = listener;
      return () => undefined;
    },
    changeToken(value: string) {
      token = { ...token, value };
      tokenListener(token);
    },
  };
}

async function renderRegisteredApp() {
  const push = createPush();
  const app = await renderApp({ path: "/settings", status: "free", services: { push } });
  await waitFor(() => expect(app.listInputs("registerPushToken")).not.toEqual([]));
  return { ...app, push };
}

it("registers the token once, with the phone's language and time zone", async () => {
  const app = await renderRegisteredApp();

  await pressButton("Privacy");

  expect(app.listInputs("registerPushToken")).toEqual([
    {
      token: { value: "first-token", platform: "android" },
      language: "en",
      timeZone: "Europe/Paris",
    },
  ]);
});

it("registers only once notifications are allowed", async () => {
  const push = createPush();
  push.setPermission("undetermined");
  await renderApp({ path: "/settings", status: "free", services: { push } });
  await screen.findByText("Truite 4821");
  expect(push.register).not.toHaveBeenCalled();

  await pressButton("Notifications");

  await waitFor(() => expect(push.register).toHaveBeenCalled());
});

it("registers a changed token", async () => {
  const app = await renderRegisteredApp();

  await act(async () => app.push.changeToken("second-token"));

  await waitFor(() =>
    expect(app.listInputs("registerPushToken").at(-1)).toMatchObject({
      token: { value: "second-token" },
    }),
  );
});

it("unregisters the token on the server at sign-out", async () => {
  const app = await renderRegisteredApp();

  await pressButton("Sign out");

  await waitFor(() => expect(app.listInputs("unregisterPushToken")).toEqual([UNREGISTRATION]));
});

it("unregisters the token when notifications are blocked", async () => {
  const app = await renderRegisteredApp();
  await app.setForeground(false);
  app.push.setPermission("denied");

  await app.setForeground(true);

  await waitFor(() => expect(app.listInputs("unregisterPushToken")).toEqual([UNREGISTRATION]));
});

it("registers the next user although the device cannot unregister", async () => {
  const app = await renderRegisteredApp();
  app.push.unregister.mockRejectedValue(new Error("Injected failure"));
  await pressButton("Sign out");

  await act(() => app.services.auth.setUser({ id: "user-2", email: "next@example.test" }));

  await waitFor(() => expect(app.listInputs("registerPushToken")).toHaveLength(2));
});

it("keeps the token across an offline restart", async () => {
  const app = await renderRegisteredApp();

  await app.restartApp({ isOnline: false });

  await waitFor(() => expect(app.push.register).toHaveBeenCalledTimes(2));
  expect(app.push.unregister).not.toHaveBeenCalled();
});

it("unregisters the token on the device at an offline sign-out", async () => {
  const app = await renderRegisteredApp();
  await app.setOnline(false);

  await pressButton("Sign out");

  await waitFor(() => expect(app.push.unregister).toHaveBeenCalled());
});

it("unregisters on reconnection after an offline sign-out and a restart", async () => {
  const app = await renderRegisteredApp();
  await app.setOnline(false);
  await pressButton("Sign out");
  await app.restartApp({ isOnline: false });

  await app.setOnline(true);

  await waitFor(() => expect(app.listInputs("unregisterPushToken")).toEqual([UNREGISTRATION]));
});
