import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { getSamplePhotoPath } from "@/dev/seed/samplePhotos";
import { MAX_PHOTO_AGE_MS } from "@/domain/reports/report";

async function fillReport({ page, messages, pressControl, fillField }: Driver): Promise<void> {
  const { photo, types, form } = messages.reports;
  await fillField(form.note, "Irisations à la sortie de la buse, rive gauche.");
  await pressControl(types.oilFilm);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(photo.take),
  ]);
  await fileChooser.setFiles(getSamplePhotoPath("oil"));
  await page.getByLabel(photo.retake).waitFor();
}

export const reportScenarios: Record<string, Scenario> = {
  async "reports-form"(driver) {
    const { page, messages, createUser, openApp, pressControl, saveScreenshot } = driver;
    const { newReport, form, confirmation, states } = messages.reports;
    await openApp("/reports", await createUser("premium", { isEmpty: true }));
    await saveScreenshot("empty-list");
    await pressControl(newReport);
    await saveScreenshot();
    await pressControl(form.review);
    await saveScreenshot("invalid");
    await fillReport(driver);
    await saveScreenshot("filled");
    await page.getByText(form.shareEmailHint).scrollIntoViewIfNeeded();
    await saveScreenshot("scrolled");
    await pressControl(form.review);
    await saveScreenshot("confirmation");
    await pressControl(confirmation.send);
    await driver.waitForText(new RegExp(`^${states.sent}$`));
    await saveScreenshot("sent");
  },

  async "reports-offline"(driver) {
    const { page, messages, createUser, openApp, pressControl, saveScreenshot } = driver;
    const { newReport, form, confirmation, states } = messages.reports;
    await openApp("/reports", await createUser("premium"));
    await pressControl(newReport);
    await fillReport(driver);
    await driver.setOffline(true);
    await pressControl(form.review);
    await saveScreenshot("confirmation");
    await pressControl(confirmation.send);
    await saveScreenshot("detail");
    await page.goBack();
    await saveScreenshot("list");
    await pressControl(states.queued);
    await driver.failFunction("submitReport", "no-department");
    await driver.setOffline(false);
    await driver.waitForText(messages.errors["no-department"]);
    await saveScreenshot("refused");
  },

  async "reports-blocked"(driver) {
    const { page, messages, createUser, openApp, pressControl, saveScreenshot } = driver;
    await driver.failFunction("getReportRouting", "no-department");
    await openApp("/reports/new", await createUser("premium", { isEmpty: true }));
    await fillReport(driver);
    await pressControl(messages.reports.form.review);
    await saveScreenshot("outside-france");
    await page.clock.setFixedTime(Date.now() + 2 * MAX_PHOTO_AGE_MS);
    await pressControl(messages.common.actions.edit);
    await saveScreenshot("expired-photo");
  },

  async "reports-list"({ page, messages, createUser, openApp, pressControl, saveScreenshot }) {
    await openApp("/reports", await createUser("premium"));
    await saveScreenshot();
    await pressControl(messages.reports.states.failed);
    await saveScreenshot("failed");
    await page.mouse.wheel(0, 2000);
    await saveScreenshot("map");
  },

  async "reports-lapsed"({ createUser, openApp, saveScreenshot }) {
    await openApp("/reports", await createUser("lapsed"));
    await saveScreenshot();
  },

  async "reports-locked"({ createUser, openApp, saveScreenshot }) {
    await openApp("/reports");
    await saveScreenshot("signed-out");
    await openApp("/reports", await createUser("free", { isEmpty: true }));
    await saveScreenshot("free");
  },

  async "reports-location-denied"({ createUser, denyLocation, openApp, saveScreenshot }) {
    await denyLocation();
    await openApp("/reports/new", await createUser("premium", { isEmpty: true }));
    await saveScreenshot();
  },

  async "reports-loading"({ createUser, stallFunction, openApp, saveScreenshot }) {
    await stallFunction("listReports");
    await openApp("/reports", await createUser("premium", { isEmpty: true }));
    await saveScreenshot();
  },

  async "reports-error"(driver) {
    await driver.failFunction("listReports");
    await driver.openApp("/reports", await driver.createUser("premium", { isEmpty: true }));
    await driver.waitForText(driver.messages.common.loadFailed);
    await driver.saveScreenshot();
  },
};
