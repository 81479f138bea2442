import { randomUUID } from "node:crypto";

import { DEV_POSITION } from "@/dev/backend/config";
import type { Driver, Scenario } from "@/dev/screenshots/Scenario";
import { createVisibleUser, offsetPosition } from "@/dev/seed/nearbyUsers";
import type { Position } from "@/domain/geo/position";
import { getUserRef } from "@/functions/firestore/users";
import { getDistressRef } from "@/functions/sos/distressStore";

let scenarioCount = 0;

/** Moves the phone out of the 5 km range of every other scenario, since all share one backend. */
async function moveToUnusedPosition({ page }: Driver, accuracy = 8): Promise<Position> {
  scenarioCount += 1;
  const position = offsetPosition(DEV_POSITION, scenarioCount * 20_000, 270);
  await page
    .context()
    .setGeolocation({ latitude: position.lat, longitude: position.lon, accuracy });
  return position;
}

async function openSheetAsPremium({ createUser, openApp }: Driver): Promise<void> {
  await openApp("/sos", await createUser("premium", { isEmpty: true }));
}

async function sendAlert({ messages, pressControl }: Driver): Promise<void> {
  await pressControl(messages.sos.form.open);
  await pressControl(messages.sos.form.send);
}

export const sosScenarios: Record<string, Scenario> = {
  async "sos-signed-out"({ openApp, saveScreenshot }) {
    await openApp("/sos");
    await saveScreenshot();
    await openApp(`/distress/${randomUUID()}`);
    await saveScreenshot("distress");
  },

  async "sos-location"(driver) {
    await moveToUnusedPosition(driver, 2_400);
    await openSheetAsPremium(driver);
    await driver.saveScreenshot("approximate");
    await driver.denyLocation();
    await driver.openApp("/sos");
    await driver.saveScreenshot("denied");
  },

  async "sos-locating"(driver) {
    await driver.page.addInitScript(
      "navigator.geolocation.getCurrentPosition = navigator.geolocation.watchPosition = () => 0",
    );
    await openSheetAsPremium(driver);
    await sendAlert(driver);
    await driver.waitForText(driver.messages.sos.status.locating.message);
    await driver.saveScreenshot();
  },

  async "sos-alert"(driver) {
    const { backend, messages, pressControl, saveScreenshot, waitForText } = driver;
    const position = await moveToUnusedPosition(driver);
    const helper = await createVisibleUser(backend.services, offsetPosition(position, 2_400, 15));
    await createVisibleUser(backend.services, offsetPosition(position, 3_400, 200));
    await openSheetAsPremium(driver);
    await saveScreenshot("idle");
    await pressControl(messages.sos.form.open);
    await saveScreenshot("confirmation");
    await pressControl(messages.sos.form.send);
    await waitForText(messages.sos.sent.noAnswer);
    await saveScreenshot("sent");
    for (const { id } of await helper.call("listReceivedDistressAlerts", null)) {
      await helper.call("acknowledgeDistressAlert", { id });
    }
    await driver.page.getByText(messages.sos.sent.noAnswer).waitFor({ state: "detached" });
    await saveScreenshot("acknowledged");
    await driver.openApp("/map");
    await saveScreenshot("button");
    await pressControl(/^SOS, /);
    await pressControl(messages.sos.cancel.action);
    await waitForText(messages.sos.form.open);
    await saveScreenshot("cancelled");
  },

  async "sos-failure"(driver) {
    const { messages, pressControl, saveScreenshot, setOffline, waitForText } = driver;
    const position = await moveToUnusedPosition(driver);
    await openSheetAsPremium(driver);
    await setOffline(true);
    await sendAlert(driver);
    await waitForText(messages.sos.status.notSent.title);
    await saveScreenshot("not-sent");
    await setOffline(false);
    await pressControl(messages.common.actions.retry);
    await waitForText(messages.sos.status.nobodyNearby.title);
    await saveScreenshot("nobody-nearby");
    const recipient = await createVisibleUser(driver.backend.services, position);
    await getUserRef(recipient.id).update({ pushToken: null });
    await pressControl(messages.common.actions.retry);
    await waitForText(messages.sos.status.notNotified.title);
    await saveScreenshot("not-notified");
    await driver.stallFunction("sendDistressAlert");
    await pressControl(messages.common.actions.retry);
    await saveScreenshot("sending");
  },

  async "sos-distress"(driver) {
    const { backend, messages, openApp, pressControl, saveScreenshot, waitForText } = driver;
    const position = await moveToUnusedPosition(driver);
    const helper = await createVisibleUser(backend.services, position);
    const sender = await driver.createUser("premium", { isEmpty: true });
    const { id } = await sender.call("sendDistressAlert", {
      id: randomUUID(),
      position: { ...offsetPosition(position, 2_000, 45), accuracyMetres: 12 },
      message: "Bloqué sur un banc de graviers, l'eau monte.",
    });
    await openApp("/map", helper);
    await saveScreenshot("map");
    await openApp(`/distress/${id}`);
    await saveScreenshot();
    await pressControl(messages.distress.acknowledge);
    await waitForText(messages.distress.acknowledged);
    await saveScreenshot("acknowledged");
    await getDistressRef(id).update({ expiresAt: Date.now() });
    await waitForText(messages.distress.ended.expired.title);
    await saveScreenshot("expired");
    await getDistressRef(id).update({ state: "resolved" });
    await openApp(`/distress/${id}`);
    await waitForText(messages.distress.ended.resolved.title);
    await saveScreenshot("cancelled");
    await openApp(`/distress/${randomUUID()}`);
    await saveScreenshot("unavailable");
  },

  async "sos-distress-request"(driver) {
    const { messages, createUser, openApp, saveScreenshot, waitForText } = driver;
    await driver.failFunction("getDistressAlert");
    await openApp(`/distress/${randomUUID()}`, await createUser("premium", { isEmpty: true }));
    await waitForText(messages.common.loadFailed);
    await saveScreenshot("error");
    await driver.stallFunction("getDistressAlert");
    await openApp(`/distress/${randomUUID()}`);
    await saveScreenshot("loading");
  },
};
