import type { Scenario } from "@/dev/screenshots/Scenario";

export const premiumScenarios: Record<string, Scenario> = {
  async "paywall-plans"({ backend, messages, createUser, openApp, pressControl, saveScreenshot }) {
    const store = backend.services.receiptVerifier;
    await openApp("/paywall", await createUser("free"));
    await saveScreenshot();
    await pressControl(messages.premium.restore);
    await saveScreenshot("nothing-to-restore");
    try {
      for (const mode of ["cancelled", "refused", "pending"] as const) {
        store.mode = mode;
        await pressControl(messages.premium.subscribe);
        await saveScreenshot(mode);
      }
      store.mode = "unavailable";
      await openApp("/paywall");
      await saveScreenshot("unavailable");
    } finally {
      store.mode = "purchased";
    }
  },

  async "paywall-unconfirmed"({
    messages,
    createUser,
    failFunction,
    openApp,
    pressControl,
    saveScreenshot,
  }) {
    await failFunction("verifyPurchase");
    await openApp("/paywall", await createUser("free"));
    await pressControl(messages.premium.subscribe);
    await saveScreenshot();
  },

  async "paywall-success"({
    messages,
    createUser,
    openApp,
    pressControl,
    waitForText,
    saveScreenshot,
  }) {
    await openApp("/favourites", await createUser("free"));
    await pressControl(messages.favourites.freeLimit.message);
    await pressControl(messages.premium.subscribe);
    await waitForText(messages.premium.outcomes.activated);
    await saveScreenshot();
    await openApp("/paywall");
    await saveScreenshot("active");
  },
};
