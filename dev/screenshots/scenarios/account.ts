import { randomInt } from "es-toolkit";

import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { createTestUser, type TestUser } from "@/dev/seed/users";
import type { PremiumStatus } from "@/domain/account/account";

/** These screens show the address, so it has a realistic length. */
function createEmail(): string {
  return `angler${randomInt(10_000, 100_000)}@example.test`;
}

function createUser({ backend }: Driver, status: PremiumStatus): Promise<TestUser> {
  return createTestUser(backend.services, status, createEmail());
}

export const accountScenarios: Record<string, Scenario> = {
  async "account-code"({ messages, openApp, fillField, pressControl, saveScreenshot }) {
    const { code, email } = messages.account;
    await openApp("/sign-in");
    await saveScreenshot();
    await fillField(email.label, "angler@example");
    await pressControl(code.request);
    await saveScreenshot("invalid-address");
    await fillField(email.label, createEmail());
    await pressControl(code.request);
    await fillField(code.label, "482");
    await saveScreenshot("sent");
    await fillField(code.label, "482915");
    await saveScreenshot("refused");
    await pressControl(code.resend);
    await saveScreenshot("resent");
  },

  async "account-password"({ messages, openApp, fillField, pressControl, saveScreenshot }) {
    const { code, email, password, newPassword } = messages.account;
    await openApp("/sign-in");
    await pressControl(password.option);
    await fillField(email.label, createEmail());
    await fillField(password.label, "incorrect");
    await saveScreenshot();
    await pressControl(messages.common.actions.signIn);
    await saveScreenshot("refused");
    await pressControl(newPassword.open);
    await saveScreenshot("reset");
    await pressControl(code.request);
    await saveScreenshot("new");
  },

  async "account-settings"(driver) {
    const { page, messages, openApp, denyLocation, saveScreenshot } = driver;
    await openApp("/settings");
    await saveScreenshot("signed-out");
    await openApp("/settings", await createUser(driver, "free"));
    await saveScreenshot("free");
    await openApp("/settings", await createUser(driver, "premium"));
    await saveScreenshot("premium");
    await page.getByText(messages.settings.deletion.title).scrollIntoViewIfNeeded();
    await saveScreenshot("end");
    await denyLocation();
    await openApp("/settings?notifications=denied", await createUser(driver, "lapsed"));
    await saveScreenshot("lapsed");
    await driver.failFunction("getAccount");
    await openApp("/settings", await createUser(driver, "free"));
    await driver.waitForText(messages.errors.internal);
    await saveScreenshot("error");
  },

  async "account-pages"(driver) {
    const { messages, openApp, pressControl, saveScreenshot } = driver;
    await openApp("/settings", await createUser(driver, "premium"));
    // This route needs a session at the first render, so it also checks the restored one.
    await openApp("/settings/pseudonym");
    await driver.waitForText(messages.settings.pseudonym.note);
    await saveScreenshot("pseudonym");
    for (const name of ["password", "deletion"] as const) {
      await openApp("/settings");
      await pressControl(messages.settings[name].title);
      await saveScreenshot(name);
    }
    for (const name of ["privacy", "terms", "credits"]) {
      await openApp(`/legal/${name}`);
      await saveScreenshot(name);
    }
  },
};
