import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { Scenario } from "@/dev/screenshots/Scenario";

export const favouriteScenarios: Record<string, Scenario> = {
  async "favourites-premium"({ page, createUser, openApp, setOffline, saveScreenshot }) {
    await openApp("/favourites", await createUser("premium"));
    await saveScreenshot();
    await page.mouse.move(160, 200);
    await page.mouse.down();
    await page.waitForTimeout(700);
    await page.mouse.move(160, 350, { steps: 12 });
    await saveScreenshot("dragging");
    await page.mouse.up();
    await saveScreenshot("reordered");
    await setOffline(true);
    await saveScreenshot("offline");
  },

  async "favourites-free"({ page, createUser, openApp, saveScreenshot }) {
    const user = await createUser("free", { isEmpty: true });
    for (const stationCode of [
      STATION_CODES.heightOnly,
      STATION_CODES.stale,
      STATION_CODES.stopped,
    ]) {
      await user.call("addFavourite", { stationCode });
    }
    await openApp("/favourites", user);
    await saveScreenshot();
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 1000);
    await saveScreenshot("end");
  },

  async "favourites-lapsed"({ createUser, openApp, saveScreenshot }) {
    await openApp("/favourites", await createUser("lapsed"));
    await saveScreenshot();
  },

  async "favourites-empty"({ createUser, openApp, saveScreenshot }) {
    await openApp("/favourites");
    await saveScreenshot("signed-out");
    await openApp("/favourites", await createUser("free", { isEmpty: true }));
    await saveScreenshot();
  },

  async "favourites-loading"({
    messages,
    createUser,
    stallFunction,
    failFunction,
    openApp,
    waitForText,
    saveScreenshot,
  }) {
    await stallFunction("listFavourites");
    await openApp("/favourites", await createUser("free"));
    await saveScreenshot();
    await failFunction("listFavourites");
    await openApp("/favourites");
    await waitForText(messages.common.loadFailed);
    await saveScreenshot("error");
  },

  async "favourites-station"({
    createUser,
    failFunction,
    openApp,
    waitForText,
    messages,
    saveScreenshot,
  }) {
    await openApp(`/station/${STATION_CODES.ain}`, await createUser("premium"));
    await saveScreenshot();
    await failFunction("getStationWeather");
    await openApp(`/station/${STATION_CODES.ain}`);
    await waitForText(messages.weather.unavailable);
    await saveScreenshot("no-weather");
  },
};
