import { fireEvent, screen } from "@testing-library/react-native";

import type { TestUser } from "@/dev/seed/users";
import type { PushPayload } from "@/domain/notifications/push";
import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";

// A fed series only moves forward in time, so each check has a station of its own.
const ALLIER_CODE = "K230081001";
const TARN_CODE = "O340101003";
const LOUE_CODE = "U260404001";

function feedFlow(stationCode: string, flow: number) {
  return runCommand("reading", stationCode, "flow", flow);
}

function listPushes(user: TestUser) {
  return runCommand<PushPayload[]>("pushes", user.pushToken);
}

async function listEvents(user: TestUser) {
  return (await user.call("listAlertEvents", { cursor: null })).events;
}

/** Saves a rule of 0.2 m³/s in both directions through the screen, then feeds a baseline of 5. */
async function saveRuleWithBaseline(stationCode: string) {
  const user = await createUser("premium");
  await feedFlow(stationCode, 5);
  const app = await launchApp({ user, path: `/station/${stationCode}` });
  fireEvent.press(await screen.findByText("Alert settings"));
  fireEvent.changeText(await screen.findByLabelText("Threshold"), "0,2");
  fireEvent.press(screen.getByRole("radio", { name: "Both" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText(/^Alert saved/);
  await feedFlow(stationCode, 5);
  return { user, app };
}

it("check 3: a rise from 5.0 to 5.25 gives one push and an event with delta 0.25", async () => {
  const { user } = await saveRuleWithBaseline(ALLIER_CODE);

  await feedFlow(ALLIER_CODE, 5.25);

  expect(await listPushes(user)).toMatchObject([{ body: expect.stringContaining("5.00 → 5.25") }]);
  expect(await listEvents(user)).toMatchObject([{ delta: 0.25, delivered: true }]);
});

it("check 4: 5.6 ten minutes later gives an event but no push", async () => {
  const { user } = await saveRuleWithBaseline(TARN_CODE);
  await feedFlow(TARN_CODE, 5.25);

  await runCommand("clock", 10);
  await feedFlow(TARN_CODE, 5.6);

  expect(await listPushes(user)).toHaveLength(1);
  expect(await listEvents(user)).toMatchObject([
    { toFlow: 5.6, delivered: false, holdReason: "cooldown" },
    { toFlow: 5.25 },
  ]);
});

it("check 11: when premium expires, the rule is kept but silent and its switch disabled", async () => {
  const { user, app } = await saveRuleWithBaseline(LOUE_CODE);

  await runCommand("expire", user.email);
  await feedFlow(LOUE_CODE, 9);
  await app.restartApp({ path: "/alerts" });

  expect(await screen.findByText("Alert paused · changes of 0.2 m³/s")).toBeVisible();
  expect(screen.getByRole("switch")).toBeDisabled();
  expect(await listPushes(user)).toEqual([]);
});
