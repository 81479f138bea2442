import { millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { createEmail } from "@/test/support/authApi";
import { requestCode } from "@/test/support/signIn";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const INVALID_CODE = { reason: "invalid-code" };

let server: TestServer;
let email: string;
let code: string;

beforeEach(async () => {
  server = await startTestServer();
  email = createEmail();
  code = await requestCode(server, email);
});

function verifyCode(overrides: { email?: string; code?: string; newPassword?: string } = {}) {
  return server.callSignedOut("verifySignInCode", { email, code, newPassword: null, ...overrides });
}

function verifyIncorrectCode() {
  return verifyCode({ code: code === "000000" ? "000001" : "000000" });
}

async function failAttempts(count: number) {
  for (let index = 0; index < count; index++) await Promise.allSettled([verifyIncorrectCode()]);
}

it("rejects an incorrect code", async () => {
  await expect(verifyIncorrectCode()).rejects.toMatchObject(INVALID_CODE);
});

it("rejects the code of another address", async () => {
  const otherEmail = createEmail();
  await requestCode(server, otherEmail);

  await expect(verifyCode({ email: otherEmail })).rejects.toMatchObject(INVALID_CODE);
});

it("accepts the address in another case and with spaces", async () => {
  const result = await verifyCode({ email: ` ${email.toUpperCase()} ` });

  expect(result).toHaveProperty("customToken");
});

it("accepts a code only once, also for concurrent requests", async () => {
  const results = await Promise.allSettled([verifyCode(), verifyCode()]);

  expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
});

it("accepts a code just before 10 minutes", async () => {
  server.advanceClock(10 * millisecondsInMinute - 1);

  await expect(verifyCode()).resolves.toHaveProperty("customToken");
});

it("rejects a code after 10 minutes", async () => {
  server.advanceClock(10 * millisecondsInMinute);

  await expect(verifyCode()).rejects.toMatchObject(INVALID_CODE);
});

it("rejects a code once a newer one is sent", async () => {
  await requestCode(server, email);

  await expect(verifyCode()).rejects.toMatchObject(INVALID_CODE);
});

it("accepts the code at the fifth attempt", async () => {
  await failAttempts(4);

  await expect(verifyCode()).resolves.toHaveProperty("customToken");
});

it("rejects the code after five concurrent incorrect attempts", async () => {
  await Promise.allSettled(range(5).map(verifyIncorrectCode));

  await expect(verifyCode()).rejects.toMatchObject(INVALID_CODE);
});

it("keeps the code valid when the new password is too short", async () => {
  await Promise.allSettled([verifyCode({ newPassword: "short" })]);

  await expect(verifyCode()).resolves.toHaveProperty("customToken");
});
