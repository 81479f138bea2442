import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";

import { retry } from "es-toolkit";

import { DEV_PORTS, LOOPBACK_HOST } from "@/dev/backend/config";
import { checkPortsAreFree } from "@/dev/backend/ports";
import { launchBrowser } from "@/dev/screenshots/preview";

const PREVIEW_URL = `http://${LOOPBACK_HOST}:8082`;
const DEV_ARGUMENTS = ["--import", "tsx", "dev/runDev.ts"];
const START_TIMEOUT_MS = 400_000;

it("names a missing prerequisite", () => {
  const { stderr } = spawnSync(process.execPath, DEV_ARGUMENTS, {
    env: { PATH: "" },
    encoding: "utf8",
  });

  expect(stderr).toMatch(/^Missing prerequisite: Java/);
});

describe("npm run dev", () => {
  let devProcess;
  let browser;

  async function openPreview(path) {
    const page = await browser.newPage({ locale: "fr" });
    page.setDefaultTimeout(START_TIMEOUT_MS);
    await page.goto(PREVIEW_URL + path);
    return page;
  }

  beforeAll(async () => {
    browser = await launchBrowser();
    devProcess = spawn(process.execPath, DEV_ARGUMENTS, { stdio: ["ignore", "ignore", "inherit"] });
    await retry(() => fetch(PREVIEW_URL), { retries: 300, delay: 1_000 });
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    await browser.close();
    devProcess.kill("SIGINT");
    await once(devProcess, "exit");
    // Fails the suite if Ctrl-C leaves a process behind.
    await retry(() => checkPortsAreFree(LOOPBACK_HOST, { ...DEV_PORTS, browser: 8082 }), {
      retries: 60,
      delay: 1_000,
    });
  });

  it(
    "shows stations in the browser preview",
    async () => {
      const page = await openPreview("/");

      const rowText = await page.getByRole("button", { name: /Pont-d'Ain/ }).innerText();

      expect(rowText).toMatch(/\d m³\/s/);
    },
    START_TIMEOUT_MS,
  );

  it("shows the sample favourites of a test login", async () => {
    const page = await openPreview("/favourites?login=premium@example.test");

    expect(await page.getByText(/^Bédarieux/).innerText()).toMatch(/il\sy\sa/);
  });

  it("names the busy port when started twice", () => {
    const { stderr } = spawnSync(process.execPath, DEV_ARGUMENTS, { encoding: "utf8" });

    expect(stderr).toMatch(/^Port 9099 \(auth\) is in use/);
  });
});
