import { getAuth } from "firebase-admin/auth";

import { createDirectClient } from "@/dev/backend/directClient";
import { createEmail } from "@/test/support/authApi";
import { createSession, signInWithCode } from "@/test/support/signIn";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const UNAUTHENTICATED = { reason: "unauthenticated" };

let server: TestServer;
let email: string;

beforeEach(async () => {
  server = await startTestServer();
  email = createEmail();
});

function signInWithPassword(password: string) {
  return createSession(server, "signInWithPassword", { email, password });
}

describe("sign-in by code", () => {
  it("creates a free, invisible account with a neutral pseudonym", async () => {
    const session = await signInWithCode(server, email);

    expect(await session.call("getAccount", null)).toMatchObject({
      pseudonym: expect.stringMatching(/^[A-Z][a-z]+ \d{4}$/),
      isPremium: false,
      visibleToOthers: false,
    });
  });

  it("opens the existing account of the address", async () => {
    const user = await server.createUser("premium");

    const session = await signInWithCode(server, user.email);

    expect(await session.call("getAccount", null)).toMatchObject({ id: user.id, isPremium: true });
  });
});

describe("setting a password with a code", () => {
  it("lets the password open the same account", async () => {
    const { userId } = await signInWithCode(server, email, "first password");

    const session = await signInWithPassword("first password");

    expect(await session.call("getAccount", null)).toMatchObject({ id: userId });
  });

  it("returns a valid session", async () => {
    const session = await signInWithCode(server, email, "first password");

    expect(await session.call("getAccount", null)).toMatchObject({ id: session.userId });
  });

  it("invalidates the previous password", async () => {
    await signInWithCode(server, email, "first password");

    await signInWithCode(server, email, "second password");

    await expect(signInWithPassword("first password")).rejects.toThrow("INVALID_PASSWORD");
  });

  it("ends earlier sessions whose tokens have not expired", async () => {
    const { userId, authTime } = await signInWithCode(server, email);
    const call = createDirectClient(server.services, { uid: userId, auth_time: authTime - 1 });

    await signInWithCode(server, email, "first password");

    await expect(call("getAccount", null)).rejects.toMatchObject(UNAUTHENTICATED);
  });
});

describe("an address that a stranger registered with a password", () => {
  const password = "stranger password";
  let stranger: Awaited<ReturnType<typeof createSession>>;

  beforeEach(async () => {
    stranger = await createSession(server, "signUp", { email, password });
  });

  it("gives the stranger no access before the owner signs in", async () => {
    await expect(stranger.call("getAccount", null)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it("gives the owner an account", async () => {
    const owner = await signInWithCode(server, email);

    expect(await owner.call("getAccount", null)).toMatchObject({ id: owner.userId });
  });

  it("rejects the stranger's password after the owner signs in", async () => {
    await signInWithCode(server, email);

    await expect(signInWithPassword(password)).rejects.toThrow("INVALID_PASSWORD");
  });

  it("rejects the stranger's earlier token, even if refreshed as verified", async () => {
    await signInWithCode(server, email);

    const call = createDirectClient(server.services, {
      uid: stranger.userId,
      email_verified: true,
    });

    await expect(call("getAccount", null)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it("rejects the stranger's password if the owner followed Firebase's verification link", async () => {
    await getAuth().updateUser(stranger.userId, { emailVerified: true });

    await signInWithCode(server, email);

    await expect(signInWithPassword(password)).rejects.toThrow("INVALID_PASSWORD");
  });
});

describe("a stranger's account that was moved to an address whose owner confirmed the change", () => {
  const password = "stranger password";
  let strangerId: string;

  beforeEach(async () => {
    strangerId = (await signInWithCode(server, createEmail(), password)).userId;
    await getAuth().updateUser(strangerId, { email, emailVerified: true });
  });

  it("is not the account that the owner's code opens", async () => {
    const owner = await signInWithCode(server, email);

    expect(owner.userId).not.toBe(strangerId);
  });

  it("rejects the stranger's password after the owner signs in", async () => {
    await signInWithCode(server, email);

    await expect(signInWithPassword(password)).rejects.toThrow("INVALID_PASSWORD");
  });

  it("is not opened by a password that the owner set through Firebase's reset link", async () => {
    await getAuth().updateUser(strangerId, { password: "owner password" });

    const session = await signInWithPassword("owner password");

    await expect(session.call("getAccount", null)).rejects.toMatchObject(UNAUTHENTICATED);
  });
});
