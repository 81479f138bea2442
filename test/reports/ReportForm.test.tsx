import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";
import { router } from "expo-router";

import { ApiError } from "@/domain/api/ApiError";
import { MAX_PHOTO_AGE_MS } from "@/domain/reports/report";
import { renderApp } from "@/test/support/app/renderApp";
import { confirmReport, fillReportForm, pressButton } from "@/test/support/app/reportForm";
import { createReportHandlers } from "@/test/support/app/reportHandlers";
import { GUILHERAND, PONT_D_AIN } from "@/test/support/testReports";

function renderForm(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    path: "/reports/new",
    status: "premium",
    handlers: createReportHandlers(),
    ...options,
  });
}

function advanceClock(durationMs: number) {
  const getRealTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + durationMs);
}

afterEach(() => jest.spyOn(Date, "now").mockRestore());

it("submits what the user entered", async () => {
  const app = await renderForm();
  await fillReportForm();
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), " Forte odeur ");
  fireEvent(screen.getByLabelText("Share my e-mail address"), "valueChange", true);

  await confirmReport();

  await screen.findByText("Sent");
  expect(app.listInputs("submitReport")).toMatchObject([
    { type: "foam", note: "Forte odeur", sharesEmail: true },
  ]);
});

it("submits the position at which the photo was taken", async () => {
  const app = await renderForm();
  await screen.findByText(/^Within 8/);
  await app.setLocation({ position: GUILHERAND });
  await fillReportForm();
  await app.setLocation({ position: PONT_D_AIN });

  await confirmReport();

  await screen.findByText("Sent");
  expect(app.listInputs("submitReport")).toMatchObject([GUILHERAND]);
});

it("names the recipient service before the report is sent", async () => {
  await renderForm();
  await fillReportForm();

  await pressButton("Review report");

  expect(await screen.findByText("OFB Ain")).toBeVisible();
});

it("asks for the missing photo and type", async () => {
  await renderForm();

  await pressButton("Review report");

  expect(await screen.findByText("A report needs a photo taken on the spot.")).toBeVisible();
  expect(await screen.findByText("Choose the closest type.")).toBeVisible();
});

it("offers to call 112 for dead fish", async () => {
  await renderForm();

  await pressButton("Dead fish");

  expect(await screen.findByRole("button", { name: "Call 112" })).toBeVisible();
});

it("refuses a confirmation more than 10 minutes after the photo", async () => {
  await renderForm();
  await fillReportForm();
  await pressButton("Review report");
  advanceClock(MAX_PHOTO_AGE_MS + 1);

  await pressButton("Send report");

  expect(await screen.findByText(/more than 10 minutes old/)).toBeVisible();
});

it("cannot send from outside the French departments", async () => {
  const app = await renderForm();
  app.handlers.getReportRouting = () => Promise.reject(new ApiError("no-department", "Abroad"));
  await fillReportForm();

  await pressButton("Review report");

  await screen.findByText("This position is not in a French department.");
  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});

it("says so when the phone cannot store the report", async () => {
  await renderForm();
  await fillReportForm();
  await pressButton("Review report");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await pressButton("Send report");

  expect(await screen.findByText(/no storage left/)).toBeVisible();
});

it("leads to the system settings when location is denied", async () => {
  await renderForm({ location: { permission: "denied" } });

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeVisible();
});

it("measures the position again after a failure", async () => {
  const app = await renderForm({ location: { position: null } });
  await screen.findByText("Your position is missing.");
  await app.setLocation({ position: PONT_D_AIN });

  await pressButton("Try again");

  expect(await screen.findByText(/^46.04812°/)).toBeVisible();
});

it("goes back from the confirmation to the filled form", async () => {
  await renderForm();
  await fillReportForm();
  await pressButton("Review report");
  await screen.findByText("OFB Ain");

  await act(async () => router.back());

  expect(await screen.findByRole("button", { name: "Foam" })).toBeSelected();
});

it("stays open when the user declines to discard the report", async () => {
  const app = await renderForm();
  app.services.dialogs.requestConfirmation.mockResolvedValue(false);
  await fillReportForm();

  await act(async () => router.back());

  expect(app.getPathname()).toBe("/reports/new");
});

describe("photo", () => {
  it("is too old after 10 minutes on the camera's preview screen", async () => {
    const { photos } = (await renderForm()).services;
    photos.takePhoto.mockImplementation(async () => {
      advanceClock(MAX_PHOTO_AGE_MS + millisecondsInMinute);
      return photos.addPhoto();
    });

    await pressButton("Take a photo");

    expect(await screen.findByText("The photo is too old.")).toBeVisible();
  });

  it("is deleted at the next start if its report was not sent", async () => {
    const app = await renderForm();
    await fillReportForm();

    await app.restartApp();

    await waitFor(() => expect(app.services.photos.listPhotoIds()).toEqual([]));
  });

  it("explains a denied camera permission", async () => {
    const app = await renderForm();
    app.services.photos.requestCameraPermission.mockResolvedValue(false);

    await pressButton("Take a photo");

    expect(await screen.findByText(/allow Amont to use the camera/)).toBeVisible();
  });

  it("explains a capture that could not be saved", async () => {
    const app = await renderForm();
    app.services.photos.takePhoto.mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Take a photo");

    expect(await screen.findByText(/The photo couldn't be added/)).toBeVisible();
  });
});

describe("after the system destroys the app during a capture", () => {
  async function startCapture() {
    const app = await renderForm();
    const { photos } = app.services;
    photos.takePhoto.mockReturnValue(new Promise(() => undefined));
    photos.recoverPendingPhotos.mockImplementation(async () => [photos.addPhoto()]);
    fireEvent.changeText(await screen.findByLabelText("Note (optional)"), "Forte odeur");
    fireEvent.press(screen.getByText("Take a photo"));
    await waitFor(() => expect(photos.takePhoto).toHaveBeenCalled());
    return app;
  }

  it("reopens the form with its photo and note", async () => {
    const app = await startCapture();

    await app.restartApp();

    expect(await screen.findByText(/^Taken at/)).toBeVisible();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Forte odeur");
  });

  it("does not fill another form with the report's values", async () => {
    const app = await startCapture();
    await app.restartApp({ location: { permission: "denied" } });
    await screen.findByText("Your location is needed");

    await act(async () => router.replace("/catch/new"));

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("");
  });
});
