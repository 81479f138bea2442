import { randomUUID } from "node:crypto";

/** Returns an unused address. All tests share the users of the Auth emulator. */
export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Calls the Auth emulator's public REST API, as the Firebase client SDK does. */
export async function callAuthApi(method: string, body: object): Promise<{ idToken: string }> {
  const baseUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const response = await fetch(`${baseUrl}/v1/accounts:${method}?key=test`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ ...body, returnSecureToken: true }),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(result.error.message);
  return result;
}
