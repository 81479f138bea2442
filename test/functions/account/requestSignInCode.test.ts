import { millisecondsInMinute } from "date-fns/constants";
import { getFirestore } from "firebase-admin/firestore";

import { createEmail } from "@/test/support/authApi";
import { requestCode } from "@/test/support/signIn";
import { startTestServer, type TestServer } from "@/test/support/testServer";

let server: TestServer;
let email: string;

beforeEach(async () => {
  server = await startTestServer();
  email = createEmail();
});

async function requestCodes(count: number) {
  for (let index = 0; index < count; index++) await requestCode(server, email);
}

it.each([
  ["fr", /^\d{6} est votre code Amont$/],
  ["en", /^\d{6} is your Amont code$/],
] as const)("mails six digits in language %s", async (language, expectedSubject) => {
  await server.callSignedOut("requestSignInCode", { email, language });

  expect(server.smtp.listMails(email)).toMatchObject([
    { subject: expect.stringMatching(expectedSubject) },
  ]);
});

it("stores neither the code nor the address", async () => {
  const code = await requestCode(server, email);

  const [document] = (await getFirestore().collection("signInCodes").get()).docs;

  const storedValues = [document.id, ...Object.values(document.data())].map(String);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

it("responds identically for addresses with and without an account", async () => {
  const user = await server.createUser("free");

  const [knownResponse, unknownResponse] = [
    await server.callSignedOut("requestSignInCode", { email: user.email, language: "en" }),
    await server.callSignedOut("requestSignInCode", { email, language: "en" }),
  ];

  expect(knownResponse).toEqual(unknownResponse);
});

it("refuses a sixth request in 15 minutes, however the address is typed", async () => {
  await requestCodes(5);

  const result = requestCode(server, ` ${email.toUpperCase()}`);

  await expect(result).rejects.toMatchObject({ reason: "rate-limited" });
});

it("refuses a 21st request in a day", async () => {
  jest.spyOn(server.services.mailer, "sendMail").mockResolvedValue();
  for (let index = 0; index < 20; index++) {
    await server.callSignedOut("requestSignInCode", { email, language: "en" });
    server.advanceClock(15 * millisecondsInMinute);
  }

  await expect(requestCode(server, email)).rejects.toMatchObject({ reason: "rate-limited" });
});

describe("when the SMTP server is down", () => {
  let previousCode: string;
  let error: unknown;

  beforeEach(async () => {
    previousCode = await requestCode(server, email);
    await server.smtp.stop();
    error = await requestCode(server, email).catch((requestError) => requestError);
  });

  it("reports that the service is unavailable", () => {
    expect(error).toMatchObject({ reason: "service-unavailable" });
  });

  it("keeps the previous code valid", async () => {
    const input = { email, code: previousCode, newPassword: null };

    const result = await server.callSignedOut("verifySignInCode", input);

    expect(result).toHaveProperty("customToken");
  });

  it("logs the failure without the address", () => {
    expect(server.listLogEntries()).toMatchObject([{ event: "sign-in-mail-failed" }]);
    expect(JSON.stringify(server.listLogEntries())).not.toContain(email);
  });
});
