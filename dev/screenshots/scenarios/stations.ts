import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { Scenario } from "@/dev/screenshots/Scenario";

const AIN_PATH = `/station/${STATION_CODES.ain}`;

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
    await page.mouse.up();
    await openApp(`/station/${STATION_CODES.heightOnly}`);
    await saveScreenshot("height-only");
    await openApp(`/station/${STATION_CODES.stale}`);
    await saveScreenshot("stale");
    await openApp(`/station/${STATION_CODES.stopped}`);
    await saveScreenshot("no-reading");
  },

  async "stations-premium"({
    messages,
    createUser,
    openApp,
    pressControl,
    setOffline,
    saveScreenshot,
  }) {
    await openApp(AIN_PATH, await createUser("premium"));
    await saveScreenshot();
    await pressControl(messages.stations.range["30d"]);
    await saveScreenshot("30d");
    await setOffline(true);
    await pressControl(messages.stations.range["7d"]);
    await saveScreenshot("offline");
  },

  async "stations-crash"({ page, openApp, saveScreenshot }) {
    await page.route("**/getStations", (route) => route.fulfill({ json: [null] }));
    await openApp("/");
    await saveScreenshot();
  },

  async "not-found"({ openApp, saveScreenshot }) {
    await openApp("/station/X000000000");
    await saveScreenshot("station");
    await openApp("/unknown");
    await saveScreenshot("page");
  },
};
