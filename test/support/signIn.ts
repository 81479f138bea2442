import { getAuth } from "firebase-admin/auth";

import { createDirectClient } from "@/dev/backend/directClient";
import { callAuthApi } from "@/test/support/authApi";
import type { TestServer } from "@/test/support/testServer";

/** Signs in with `method` and returns a client that presents the resulting ID token. */
export async function createSession(server: TestServer, method: string, body: object) {
  const { idToken } = await callAuthApi(method, body);
  const claims = await getAuth().verifyIdToken(idToken);
  const call = createDirectClient(server.services, claims);
  return { userId: claims.uid, authTime: claims.auth_time, call };
}

/** Requests a code for `email` and returns the one that the SMTP server received. */
export async function requestCode(server: TestServer, email: string): Promise<string> {
  await server.callSignedOut("requestSignInCode", { email, language: "en" });
  return server.smtp.listMails(email).at(-1)!.subject!.slice(0, 6);
}

/** Runs the whole code sign-in and returns a client that presents the resulting ID token. */
export async function signInWithCode(
  server: TestServer,
  email: string,
  newPassword: string | null = null,
) {
  const code = await requestCode(server, email);
  const input = { email, code, newPassword };
  const { customToken } = await server.callSignedOut("verifySignInCode", input);
  return createSession(server, "signInWithCustomToken", { token: customToken });
}
