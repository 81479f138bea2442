import { createDirectClient } from "@/dev/backend/directClient";
import { getUserRef } from "@/functions/firestore/users";
import { startTestServer } from "@/test/support/testServer";

it("identifies the caller from the token", async () => {
  const server = await startTestServer();
  const user = await server.createUser("free");

  const account = await user.call("getAccount", null);

  expect(account.id).toBe(user.id);
});

it("refuses a token whose address is unverified", async () => {
  const server = await startTestServer();
  const user = await server.createUser("free");
  const call = createDirectClient(server.services, { uid: user.id, email_verified: false });

  await expect(call("getAccount", null)).rejects.toMatchObject({ reason: "unauthenticated" });
});

it("refuses a token whose user document no longer exists", async () => {
  const server = await startTestServer();
  const user = await server.createUser("free");
  await getUserRef(user.id).delete();

  await expect(user.call("getAccount", null)).rejects.toMatchObject({ reason: "unauthenticated" });
});
