import type { Browser, Page } from "playwright-core";

import { DEV_POSITION } from "@/dev/backend/config";
import type { DevContext } from "@/dev/backend/DevContext";
import { interceptNetwork } from "@/dev/screenshots/network";
import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { createSeededUser } from "@/dev/seed/createSeededUser";
import { createTestUser } from "@/dev/seed/users";
import type { Language } from "@/domain/language";
import { resources } from "@/i18n/resources";

type Run = {
  name: string;
  language: Language;
  backend: DevContext;
  browser: Browser;
  previewUrl: string;
};

/** French, the longer language, gets the smallest phone. */
const VIEWPORTS = { en: { width: 390, height: 800 }, fr: { width: 320, height: 640 } };
const COLOR_SCHEMES = { en: ["dark", "light"], fr: ["light"] } as const;

async function createDriver(
  page: Page,
  { name, language, backend, previewUrl }: Run,
): Promise<Driver> {
  const { waitUntilIdle, ...network } = await interceptNetwork(page, backend.config.ports);
  return {
    ...network,
    page,
    backend,
    messages: resources[language],
    createUser: (status, options) =>
      options?.isEmpty
        ? createTestUser(backend.services, status)
        : createSeededUser(backend, status),
    async openApp(path, user) {
      const url = new URL(path, previewUrl);
      if (user) url.searchParams.set("login", user.email);
      await page.goto(url.href);
      await page.locator("[dir=auto]").first().waitFor({ state: "attached" });
      await waitUntilIdle();
    },
    pressControl: (label) =>
      page
        .getByLabel(label, { exact: true })
        .or(page.getByText(label, { exact: true }))
        .filter({ visible: true })
        .last()
        .click(),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async denyLocation() {
      // Granting an empty list denies every permission.
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
    },
    async saveScreenshot(suffix) {
      await waitUntilIdle();
      for (const colorScheme of COLOR_SCHEMES[language]) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(350);
        const path = `screenshots/${suffix ? `${name}-${suffix}` : name}.${language}-${colorScheme}.png`;
        await page.screenshot({ path });
      }
    },
  };
}

/** Runs `scenario` in a new browser profile. Fails on any uncaught error in the page. */
export async function runScenario(scenario: Scenario, run: Run): Promise<void> {
  const page = await run.browser.newPage({
    viewport: VIEWPORTS[run.language],
    deviceScaleFactor: 2,
    locale: run.language,
    timezoneId: "Europe/Paris",
    geolocation: { latitude: DEV_POSITION.lat, longitude: DEV_POSITION.lon, accuracy: 8 },
    permissions: ["geolocation"],
  });
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error)).on("dialog", (dialog) => dialog.accept());
  page.setDefaultTimeout(20_000);

  try {
    await scenario(await createDriver(page, run));
    if (pageErrors[0]) throw pageErrors[0];
    console.log(`${run.name} (${run.language})`);
  } catch (error) {
    await page.screenshot({ path: `screenshots/failed/${run.name}.${run.language}.png` });
    throw pageErrors[0] ?? error;
  } finally {
    await page.close();
  }
}
