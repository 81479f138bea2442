import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { getSamplePhotoPath, type SamplePhotoName } from "@/dev/seed/samplePhotos";

const NEWEST_SPECIES = /Brown trout|Truite fario/;

async function scrollToEnd({ page }: Driver): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, 3000);
}

async function addPhotos(
  { page, messages, pressControl }: Driver,
  names: SamplePhotoName[],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(messages.catches.photos.library);
  await (await fileChooser).setFiles(names.map(getSamplePhotoPath));
}

export const catchScenarios: Record<string, Scenario> = {
  async "catches-log"(driver) {
    const { page, messages, createUser, openApp, pressControl, saveScreenshot } = driver;
    await openApp("/catches", await createUser("premium"));
    await saveScreenshot();
    await pressControl(messages.catches.export.title);
    await saveScreenshot("export");
    await page.goBack();
    await pressControl(NEWEST_SPECIES);
    await saveScreenshot("detail");
    await pressControl(/^Photo 1/);
    await saveScreenshot("photo");
    await page.goBack();
    await scrollToEnd(driver);
    await saveScreenshot("detail-end");
    await pressControl(messages.common.actions.edit);
    await saveScreenshot("edit");
  },

  async "catches-form"(driver) {
    const { messages, createUser, openApp, fillField, pressControl, saveScreenshot } = driver;
    const { form, empty } = messages.catches;
    await openApp("/catches", await createUser("premium", { isEmpty: true }));
    await saveScreenshot("empty-log");
    await pressControl(empty.action);
    await saveScreenshot();
    await fillField(form.lengthCm, "900");
    await pressControl(messages.common.actions.save);
    await saveScreenshot("invalid");
    await addPhotos(driver, ["trout", "perch", "pike"]);
    await driver.waitForText(/3\/4/);
    await pressControl(NEWEST_SPECIES);
    await fillField(form.lengthCm, "42");
    await saveScreenshot("filled");
    await scrollToEnd(driver);
    await saveScreenshot("end");
  },

  async "catches-pin"(driver) {
    const { messages, createUser, openApp, fillField, pressControl, saveScreenshot } = driver;
    await driver.denyLocation();
    await openApp("/catch/new", await createUser("premium", { isEmpty: true }));
    await driver.waitForText(messages.catches.position.denied);
    await scrollToEnd(driver);
    await saveScreenshot("denied");
    await pressControl(messages.catches.position.place);
    await fillField(messages.stations.searchPlaceholder, "ain");
    await saveScreenshot("search");
    await pressControl(/Pont-d'Ain/);
    await saveScreenshot();
  },

  async "catches-outbox"(driver) {
    const { messages, createUser, openApp, pressControl, setOffline, saveScreenshot } = driver;
    await openApp("/catches", await createUser("premium"));
    await driver.waitForText(NEWEST_SPECIES);
    await pressControl(messages.catches.add);
    await driver.waitForText(messages.catches.station.none);
    await setOffline(true);
    await driver.fillField(messages.catches.form.species, "Sandre");
    await driver.fillField(messages.catches.form.lengthCm, "58");
    await pressControl(messages.common.actions.save);
    await saveScreenshot("queued");
    await pressControl(/Zander|Sandre/);
    await saveScreenshot("queued-detail");
    await driver.failFunction("saveCatch", "premium-required");
    await setOffline(false);
    await driver.waitForText(messages.errors["premium-required"]);
    await saveScreenshot("refused");
  },

  async "catches-lapsed"({ createUser, openApp, pressControl, saveScreenshot }) {
    await openApp("/catches", await createUser("lapsed"));
    await saveScreenshot();
    await pressControl(/Pike|Brochet/);
    await saveScreenshot("detail");
  },

  async "catches-signed-out"({ openApp, saveScreenshot }) {
    await openApp("/catches");
    await saveScreenshot();
  },

  async "catches-loading"({ createUser, stallFunction, openApp, saveScreenshot }) {
    await stallFunction("listCatchChanges");
    await openApp("/catches", await createUser("premium", { isEmpty: true }));
    await saveScreenshot();
  },

  async "catches-error"({
    messages,
    createUser,
    failFunction,
    openApp,
    waitForText,
    saveScreenshot,
  }) {
    await failFunction("listCatchChanges");
    await openApp("/catches", await createUser("premium", { isEmpty: true }));
    await waitForText(messages.common.loadFailed);
    await saveScreenshot();
  },
};
