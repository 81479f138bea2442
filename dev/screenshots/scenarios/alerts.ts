import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { Scenario } from "@/dev/screenshots/Scenario";

const SETTINGS_PATH = `/station/${STATION_CODES.ain}/alert`;

export const alertScenarios: Record<string, Scenario> = {
  async "alerts-settings"(driver) {
    const { page, messages, pressControl, fillField, saveScreenshot } = driver;
    await driver.openApp(SETTINGS_PATH, await driver.createUser("premium"));
    await saveScreenshot();
    await fillField(messages.alerts.form.thresholdLabel, "0,2");
    await saveScreenshot("frequent");
    await fillField(messages.alerts.form.thresholdLabel, "7");
    await pressControl(messages.common.actions.save);
    await saveScreenshot("invalid");
    await pressControl(messages.alerts.form.kind.level);
    await saveScreenshot("level");
    await driver.setOffline(true);
    await pressControl(messages.common.actions.save);
    await page.getByText(messages.alerts.delayNote).scrollIntoViewIfNeeded();
    await saveScreenshot("save-failed");
  },

  async "alerts-height-only"({ createUser, openApp, saveScreenshot }) {
    const user = await createUser("premium", { isEmpty: true });
    await openApp(`/station/${STATION_CODES.heightOnly}/alert`, user);
    await saveScreenshot();
  },

  async "alerts-overview"({ messages, createUser, openApp, pressControl, saveScreenshot }) {
    await openApp("/favourites", await createUser("premium"));
    await saveScreenshot("cards");
    await pressControl(messages.alerts.title);
    await saveScreenshot();
    await openApp("/alerts?notifications=denied");
    await saveScreenshot("denied");
  },

  async "alerts-lapsed"({ createUser, openApp, saveScreenshot }) {
    await openApp("/alerts", await createUser("lapsed"));
    await saveScreenshot("overview");
    await openApp(SETTINGS_PATH);
    await saveScreenshot("settings");
  },

  async "alerts-free"({ createUser, openApp, saveScreenshot }) {
    await openApp(SETTINGS_PATH, await createUser("free", { isEmpty: true }));
    await saveScreenshot();
  },

  async "alerts-empty"({ createUser, openApp, saveScreenshot }) {
    await openApp("/alerts", await createUser("premium", { isEmpty: true }));
    await saveScreenshot();
  },

  async "alerts-no-events"({ createUser, openApp, saveScreenshot }) {
    const user = await createUser("premium", { isEmpty: true });
    await user.call("addFavourite", { stationCode: STATION_CODES.orb });
    await openApp("/alerts", user);
    await saveScreenshot();
  },

  async "alerts-loading"({ createUser, stallFunction, openApp, saveScreenshot }) {
    await stallFunction("listAlertRules");
    await openApp("/alerts", await createUser("premium", { isEmpty: true }));
    await saveScreenshot();
  },

  async "alerts-error"(driver) {
    const { messages, failFunction, openApp, waitForText, saveScreenshot } = driver;
    await failFunction("listAlertEvents");
    await failFunction("getAlertPreviewHistory");
    await openApp("/alerts", await driver.createUser("premium"));
    await waitForText(messages.alerts.overview.eventsFailed);
    await saveScreenshot("events");
    await openApp(`/station/${STATION_CODES.stale}/alert`);
    await waitForText(messages.alerts.preview.failed);
    await saveScreenshot("preview");
  },
};
