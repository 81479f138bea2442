import type { Scenario } from "@/dev/screenshots/Scenario";

const AIN_PATH = "/station/V271201001";

export const stationScenarios: Record<string, Scenario> = {
  async "stations-list"({
    messages,
    openApp,
    fillField,
    pressControl,
    setOffline,
    saveScreenshot,
  }) {
    await openApp("/");
    await saveScreenshot();
    await pressControl(messages.stations.department);
    await saveScreenshot("departments");
    await pressControl("Ain");
    await pressControl(messages.stations.nearMe);
    await saveScreenshot("filtered");
    await setOffline(true);
    await saveScreenshot("offline");
    await setOffline(false);
    await fillField(messages.stations.searchPlaceholder, "Amazone");
    await saveScreenshot("no-result");
  },

  async "stations-loading"({ denyLocation, stallFunction, openApp, saveScreenshot }) {
    await denyLocation();
    await stallFunction("getStations");
    await openApp("/");
    await saveScreenshot("list");
    await openApp(AIN_PATH);
    await saveScreenshot("detail");
  },

  async "stations-error"({ messages, failFunction, openApp, waitForText, saveScreenshot }) {
    await failFunction("getStations");
    await openApp("/");
    await waitForText(messages.common.loadFailed);
    await saveScreenshot();
  },

  async "stations-detail"({ page, openApp, saveScreenshot }) {
    await openApp(AIN_PATH);
    await saveScreenshot();
    await page.mouse.move(100, 420);
    await page.mouse.down();
    await page.mouse.move(190, 420, { steps: 6 });
    await saveScreenshot("cursor");
  },
};
