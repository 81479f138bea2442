import { DEV_POSITION } from "@/dev/backend/config";
import { runCommand } from "@/dev/commands/runCommand";
import { createVisibleUser } from "@/dev/seed/nearbyUsers";
import { startTestServer } from "@/test/support/testServer";

/** Returns a user who was visible at the development position while `commandLines` ran. */
async function runCommands(...commandLines: string[]) {
  const server = await startTestServer();
  const user = await createVisibleUser(server.services, DEV_POSITION);
  for (const commandLine of commandLines) await runCommand(server, commandLine.split(" "));
  return user;
}

it("nearby places dots around the development position", async () => {
  const user = await runCommands("nearby 3");

  expect(await user.call("listNearbyUsers", DEV_POSITION)).toHaveLength(3);
});

it("nearby places dots around the given coordinates", async () => {
  const user = await runCommands("nearby 1 48.39 -4.48");

  expect(await user.call("listNearbyUsers", { lat: 48.39, lon: -4.48 })).toHaveLength(1);
});

it("distress-acknowledge acknowledges the newest alert", async () => {
  const user = await runCommands("distress", "distress-acknowledge");

  const alerts = await user.call("listReceivedDistressAlerts", null);

  expect(alerts).toMatchObject([{ acknowledgedCount: 1 }]);
});

it("distress-cancel cancels the newest alert", async () => {
  const user = await runCommands("distress", "distress-cancel");

  expect(await user.call("listReceivedDistressAlerts", null)).toEqual([]);
});
