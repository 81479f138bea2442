import type { TestUser } from "@/dev/seed/users";
import type { PushRegistration } from "@/domain/notifications/registration";
import { getUserRef } from "@/functions/firestore/users";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const REGISTRATION: PushRegistration = {
  token: { value: "device-token", platform: "ios" },
  language: "fr",
  timeZone: "Indian/Reunion",
};

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.createUser("free");
  await user.call("registerPushToken", REGISTRATION);
});

async function readUser(userId: string) {
  return (await getUserRef(userId).get()).data();
}

function unregisterToken(tokenValue: string) {
  return server.callSignedOut("unregisterPushToken", { userId: user.id, tokenValue });
}

it("stores the token with the phone's language and time zone", async () => {
  expect(await readUser(user.id)).toMatchObject({
    pushToken: REGISTRATION.token,
    language: "fr",
    timeZone: "Indian/Reunion",
  });
});

it("updates the time zone of an unchanged token", async () => {
  await user.call("registerPushToken", { ...REGISTRATION, timeZone: "America/Cayenne" });

  expect(await readUser(user.id)).toMatchObject({ timeZone: "America/Cayenne" });
});

it("rejects an unknown time zone", async () => {
  const result = user.call("registerPushToken", { ...REGISTRATION, timeZone: "Europe/Lyon" });

  await expect(result).rejects.toMatchObject({ reason: "invalid-input" });
});

it("removes the token from its previous account", async () => {
  const nextUser = await server.createUser("free");

  await nextUser.call("registerPushToken", REGISTRATION);

  expect(await readUser(user.id)).toMatchObject({ pushToken: null });
});

it("unregisters the token without a session", async () => {
  await unregisterToken("device-token");

  expect(await readUser(user.id)).toMatchObject({ pushToken: null });
});

it("keeps the token when the caller presents another one", async () => {
  await unregisterToken("other-token");

  expect(await readUser(user.id)).toMatchObject({ pushToken: REGISTRATION.token });
});

it("keeps the next user's token when the previous user's unregistration arrives late", async () => {
  const nextUser = await server.createUser("free");
  await nextUser.call("registerPushToken", REGISTRATION);

  await unregisterToken("device-token");

  expect(await readUser(nextUser.id)).toMatchObject({ pushToken: REGISTRATION.token });
});
