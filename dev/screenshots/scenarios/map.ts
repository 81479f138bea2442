import { DEV_POSITION } from "@/dev/backend/config";
import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { createVisibleUser, offsetPosition } from "@/dev/seed/nearbyUsers";

const MAP_RENDER_DELAY_MS = 1_500;

async function saveMapScreenshot({ page, saveScreenshot }: Driver, suffix?: string): Promise<void> {
  await page.waitForTimeout(MAP_RENDER_DELAY_MS);
  await saveScreenshot(suffix);
}

export const mapScenarios: Record<string, Scenario> = {
  async "map-premium"(driver) {
    const { backend, messages, createUser, openApp, pressControl, setOffline } = driver;
    await createVisibleUser(backend.services, offsetPosition(DEV_POSITION, 3_200, 330));
    await createVisibleUser(backend.services, offsetPosition(DEV_POSITION, 3_600, 150));
    const user = await createUser("premium");
    await user.call("setVisibility", { visibleToOthers: true });
    await openApp("/map", user);
    await saveMapScreenshot(driver);
    await pressControl(messages.map.controls.showAerial);
    await setOffline(true);
    await saveMapScreenshot(driver, "offline");
    await setOffline(false);
    await pressControl("Vieux pont");
    await pressControl(messages.exitPoints.showOnMap.replace("{{label}}", "Vieux pont"));
    await saveMapScreenshot(driver, "exit-point");
  },

  async "map-locked"(driver) {
    const { createUser, openApp, saveScreenshot } = driver;
    await openApp("/map");
    await saveScreenshot("signed-out");
    await openApp("/map", await createUser("free"));
    await saveScreenshot("free");
  },

  async "map-lapsed"(driver) {
    const { createUser, openApp, pressControl, saveScreenshot } = driver;
    await openApp("/map", await createUser("lapsed"));
    await saveMapScreenshot(driver);
    await pressControl("Vieux pont");
    await saveScreenshot("list");
    await pressControl("Vieux pont");
    await saveScreenshot("exit-point");
  },

  async "map-location-denied"(driver) {
    const { messages, createUser, denyLocation, openApp, pressControl, saveScreenshot } = driver;
    await denyLocation();
    await openApp("/map", await createUser("premium"));
    await saveMapScreenshot(driver);
    await pressControl(messages.exitPoints.addHere);
    await saveScreenshot("new-exit-point");
  },

  async "map-approximate"(driver) {
    const { lat: latitude, lon: longitude } = DEV_POSITION;
    await driver.page.context().setGeolocation({ latitude, longitude, accuracy: 2_000 });
    await driver.openApp("/map", await driver.createUser("premium", { isEmpty: true }));
    await saveMapScreenshot(driver);
  },

  async "map-no-token"({ createUser, openApp, saveScreenshot }) {
    await openApp("/map?withoutMap", await createUser("premium"));
    await saveScreenshot();
  },

  async "map-exit-points"(driver) {
    const { page, messages, fillField, pressControl, saveScreenshot } = driver;
    await driver.openApp("/map", await driver.createUser("premium"));
    await driver.waitForText(/Oussiat/);
    await page.waitForTimeout(MAP_RENDER_DELAY_MS);
    await driver.setOffline(true);
    await page.mouse.click(90, 240, { delay: 700 });
    await pressControl(messages.common.actions.save);
    await saveScreenshot("new-invalid");
    await fillField(messages.exitPoints.form.label, "Chemin de halage sous le viaduc de l'A42");
    await pressControl(messages.common.actions.save);
    await saveMapScreenshot(driver, "queued");
    await pressControl("Vieux pont");
    await saveScreenshot("list");
    await pressControl("Vieux pont");
    await saveScreenshot("edit");
  },

  async "map-exit-points-first"(driver) {
    const { messages, fillField, pressControl, saveScreenshot } = driver;
    await driver.failFunction("saveExitPoint", "premium-required");
    await driver.openApp("/exit-points", await driver.createUser("premium", { isEmpty: true }));
    await saveScreenshot("empty");
    await pressControl(messages.exitPoints.addHere);
    await fillField(messages.exitPoints.form.label, "Gué");
    await saveScreenshot("here");
    await pressControl(messages.common.actions.save);
    await pressControl(messages.outbox.status.refused);
    await saveScreenshot("refused");
  },

  async "map-exit-points-error"({ messages, failFunction, waitForText, ...driver }) {
    await failFunction("listExitPoints");
    await driver.openApp("/exit-points", await driver.createUser("premium", { isEmpty: true }));
    await waitForText(messages.common.loadFailed);
    await driver.saveScreenshot();
  },
};
