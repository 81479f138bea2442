import { attempt } from "es-toolkit";
import * as logger from "firebase-functions/logger";

import { requireSetting } from "@/domain/settings";
import { logError } from "@/functions/log";

function getLogEntry() {
  return jest.mocked(logger.write).mock.calls[0][0];
}

it("names a missing environment variable", () => {
  const [error] = attempt(() => requireSetting("SMTP_URL", undefined));

  logError("sign-in-mail-failed", error);

  expect(getLogEntry().errorMessage).toBe("Environment variable SMTP_URL is not set");
});

it("omits an address that a third-party error quotes", () => {
  logError("sign-in-mail-failed", new Error("550 <angler@example.test>: no such user"));

  expect(JSON.stringify(getLogEntry())).not.toContain("angler@example.test");
});
