import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { router } from "expo-router";
import { Switch } from "react-native";

import type { AlertEvent } from "@/domain/alerts/event";
import { en as errorMessages } from "@/i18n/messages/errors";
import { renderAlerts } from "@/test/alerts/renderAlerts";
import { buildSettings } from "@/test/support/alerts";
import { AIN, SEINE } from "@/test/support/app/sampleData";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));

const SWITCH_LABEL = "Alert for L'Ain · Pont-d'Ain";

const RULES = [buildSettings()];

const EVENT: AlertEvent = {
  id: "event-1",
  ruleId: "rule-1",
  stationCode: AIN.code,
  time: Date.now(),
  quantity: "flow",
  fromFlow: 5,
  toFlow: 5.25,
  delta: 0.25,
  delivered: true,
  holdReason: null,
};

it("opens from the bell on Favourites", async () => {
  const { getPathname } = await renderAlerts("/favourites");

  fireEvent.press(await screen.findByRole("button", { name: "Alerts" }));

  await waitFor(() => expect(getPathname()).toBe("/alerts"));
});

it("points a user without favourites to the stations", async () => {
  await renderAlerts("/alerts");

  expect(await screen.findByRole("button", { name: "Find a station" })).toBeVisible();
});

it("turns a rule off with its switch", async () => {
  await renderAlerts("/alerts", { rules: RULES });

  fireEvent(await screen.findByLabelText(SWITCH_LABEL), "valueChange", false);

  expect(await screen.findByText("Alert off · changes of 0.2 m³/s")).toBeVisible();
});

it("restores the switch when the save fails", async () => {
  const { setOnline } = await renderAlerts("/alerts", { rules: RULES });
  await screen.findByLabelText(SWITCH_LABEL);
  await setOnline(false);

  fireEvent(screen.getByLabelText(SWITCH_LABEL), "valueChange", false);

  await screen.findByText(`Couldn't change the alert. ${errorMessages.network}`);
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
});

it("reports a save that fails after the user has left the screen", async () => {
  let rejectSave;
  const saveAlertRule = () => new Promise((_resolve, reject) => (rejectSave = reject));
  await renderAlerts("/alerts", { rules: RULES, handlers: { saveAlertRule } });
  fireEvent(await screen.findByLabelText(SWITCH_LABEL), "valueChange", false);
  await waitFor(() => expect(rejectSave).toBeDefined());
  await act(async () => router.back());

  rejectSave(new Error("Timeout"));

  expect(await screen.findByText(/^Couldn't change the alert/)).toBeVisible();
});

it("links to the system settings when notifications are denied", async () => {
  await renderAlerts("/alerts", { rules: RULES, permission: "denied" });

  fireEvent.press(await screen.findByText("Open settings"));

  expect(Linking.openSettings).toHaveBeenCalled();
});

describe("events", () => {
  it.each([
    { delivered: true, holdReason: null, expected: "Notified" },
    { delivered: true, holdReason: "cooldown", expected: "Notified later" },
    { delivered: false, holdReason: "quiet-hours", expected: "Not sent: quiet hours" },
    { delivered: false, holdReason: null, expected: "Notification not confirmed" },
  ])("shows $expected", async ({ expected, ...delivery }) => {
    const listAlertEvents = () => ({ events: [{ ...EVENT, ...delivery }], nextCursor: null });

    await renderAlerts("/alerts", { rules: RULES, handlers: { listAlertEvents } });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it("loads the next page at the end of the list", async () => {
    const firstPage = { events: [EVENT], nextCursor: { time: EVENT.time, id: EVENT.id } };
    const lastPage = { events: [{ ...EVENT, id: "event-2", toFlow: 9 }], nextCursor: null };
    const listAlertEvents = ({ cursor }) => (cursor ? lastPage : firstPage);

    await renderAlerts("/alerts", { rules: RULES, handlers: { listAlertEvents } });

    expect(await screen.findByText("5.00 → 9.00 m³/s")).toBeVisible();
  });
});

describe("a favourite's card", () => {
  it.each([
    { expected: "Alert on", options: { rules: RULES } },
    { expected: "Alert paused", options: { rules: RULES, status: "lapsed" as const } },
    { expected: "Notifications off", options: { rules: RULES, permission: "denied" as const } },
    {
      expected: "Waiting for data",
      options: { rules: [buildSettings({ stationCode: SEINE.code })] },
    },
  ])("shows $expected", async ({ expected, options }) => {
    await renderAlerts("/favourites", options);

    expect(await screen.findByText(expected)).toBeVisible();
  });
});
