import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { ApiError } from "@/domain/api/ApiError";
import { en as errorMessages } from "@/i18n/messages/errors";
import { renderAlerts } from "@/test/alerts/renderAlerts";
import { buildLevelSettings, buildSettings } from "@/test/support/alerts";
import { AIN, SAONE, SEINE } from "@/test/support/app/sampleData";

const AIN_PATH = `/station/${AIN.code}/alert`;

async function pressControl(role: "button" | "radio", name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function typeValue(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function saveForm() {
  await pressControl("button", "Save");
  await screen.findByText(/^Alert saved/);
}

async function enableQuietHours(endTime: string) {
  fireEvent(await screen.findByLabelText("Quiet hours"), "valueChange", true);
  fireEvent(await screen.findByLabelText("Until"), "change", new Date(`2026-01-15T${endTime}`));
}

describe("saving", () => {
  it("defaults to a change of 0.2 m³/s in both directions", async () => {
    const { listInputs } = await renderAlerts(AIN_PATH);

    await saveForm();

    expect(listInputs("saveAlertRule")).toEqual([buildSettings()]);
  });

  it("reads a threshold typed with a decimal comma", async () => {
    const { listInputs } = await renderAlerts(AIN_PATH);

    await typeValue("Threshold", "0,35");
    await saveForm();

    expect(listInputs("saveAlertRule")).toMatchObject([{ thresholdM3s: 0.35 }]);
  });

  it("steps the threshold of an existing rule", async () => {
    const rules = [buildSettings({ thresholdM3s: 2 })];
    const { listInputs } = await renderAlerts(AIN_PATH, { rules });

    await pressControl("button", "Increase");
    await saveForm();

    expect(listInputs("saveAlertRule")).toMatchObject([{ thresholdM3s: 2.5 }]);
  });

  it("sends a level rule on height", async () => {
    const { listInputs } = await renderAlerts(AIN_PATH);

    await pressControl("radio", "Level");
    await pressControl("radio", "Height");
    await typeValue("Level value", "1,2");
    await saveForm();

    expect(listInputs("saveAlertRule")).toEqual([
      buildLevelSettings({ quantity: "height", levelValue: 1.2 }),
    ]);
  });

  it("sends the quiet hours chosen in the picker", async () => {
    const { listInputs } = await renderAlerts(AIN_PATH);

    await enableQuietHours("05:30");
    await saveForm();

    expect(listInputs("saveAlertRule")).toMatchObject([{ quietStart: "22:00", quietEnd: "05:30" }]);
  });

  it("shows the new rule on the station's screen", async () => {
    await renderAlerts(`/station/${AIN.code}`);
    fireEvent.press(await screen.findByText("Alert settings"));

    await pressControl("radio", "Rises");
    await saveForm();

    expect(await screen.findByText("Alert on · rises of 0.2 m³/s")).toBeVisible();
  });

  it("asks for the notification permission", async () => {
    const { services } = await renderAlerts(AIN_PATH, { permission: "undetermined" });
    const requestPermission = jest.spyOn(services.push, "requestPermission");

    await saveForm();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("refusals", () => {
  it("explains a threshold out of range", async () => {
    await renderAlerts(AIN_PATH);

    await typeValue("Threshold", "7");
    await pressControl("button", "Save");

    expect(await screen.findByText("Choose a value between 0.1 and 5.0 m³/s")).toBeVisible();
  });

  it("explains quiet hours that end when they start", async () => {
    await renderAlerts(AIN_PATH);

    await enableQuietHours("22:00");

    expect(await screen.findByText("Choose two different times")).toBeVisible();
  });

  it("keeps the input when a save fails offline", async () => {
    const { setOnline } = await renderAlerts(AIN_PATH);
    await typeValue("Threshold", "3");
    await setOnline(false);

    await pressControl("button", "Save");

    expect(await screen.findByText(errorMessages.network)).toBeVisible();
    expect(screen.getByLabelText("Threshold")).toHaveDisplayValue("3");
  });

  it("asks before discarding an edit", async () => {
    const { services } = await renderAlerts(AIN_PATH);
    await typeValue("Threshold", "3");

    router.back();

    await waitFor(() => expect(services.dialogs.requestConfirmation).toHaveBeenCalled());
  });
});

describe("the preview", () => {
  it("counts again after an edit", async () => {
    await renderAlerts(AIN_PATH);
    await screen.findByText("3 alerts in the last 7 days");

    await pressControl("radio", "Falls");

    expect(await screen.findByText("1 alert in the last 7 days")).toBeVisible();
  });

  it("does not count zero alerts for a station without readings", async () => {
    await renderAlerts(`/station/${SAONE.code}/alert`);

    expect(await screen.findByText(/^No readings in the last 7 days/)).toBeVisible();
  });

  it("says that it could not be loaded", async () => {
    const getAlertPreviewHistory = () => Promise.reject(new ApiError("rate-limited", "Refused"));

    await renderAlerts(AIN_PATH, { handlers: { getAlertPreviewHistory } });

    expect(await screen.findByText("Couldn't load the preview.")).toBeVisible();
  });
});

it("offers only a level alert on a height-only station, and says why", async () => {
  await renderAlerts(`/station/${SAONE.code}/alert`);

  expect(await screen.findByText(/measures height but not flow/)).toBeVisible();
  expect(screen.queryByRole("radio", { name: "Change" })).toBeNull();
});

it("warns that a stale reading cannot trigger an alert", async () => {
  await renderAlerts(`/station/${SEINE.code}/alert`);

  expect(await screen.findByText(/more than 2 hours old/)).toBeVisible();
});

it("disables the switch for a lapsed user", async () => {
  await renderAlerts(AIN_PATH, { status: "lapsed", rules: [buildSettings()] });

  expect(await screen.findByLabelText(/^Alert for/)).toBeDisabled();
});

it("presents the feature to a free user", async () => {
  await renderAlerts(AIN_PATH, { status: "free" });

  expect(await screen.findByRole("button", { name: "See Premium" })).toBeVisible();
});
