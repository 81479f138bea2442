import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform, Share } from "react-native";

import { ApiError } from "@/domain/api/ApiError";
import { renderApp } from "@/test/support/app/renderApp";
import { buildSentAlert } from "@/test/support/app/sampleDistress";

function renderSheet(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ path: "/sos", status: "premium", ...options });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function sendAlert(message = "") {
  await pressButton("Alert nearby users");
  fireEvent.changeText(await screen.findByLabelText("Message (optional)"), message);
  await pressButton("Send alert");
}

function rejectRequest() {
  return Promise.reject(new ApiError("network", "The response was lost"));
}

describe("Call 112", () => {
  it.each([undefined, "free", "lapsed"] as const)(
    "opens the dialer for status %s",
    async (status) => {
      await renderSheet({ status });

      await pressButton("Call 112");

      expect(Linking.openURL).toHaveBeenCalledWith("tel:112");
    },
  );

  it("says to dial manually if the dialer does not open", async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"));
    await renderSheet();

    await pressButton("Call 112");

    expect(await screen.findByText("Dial 112 from your phone")).toBeVisible();
  });
});

describe("position", () => {
  it("shows the coordinates with their accuracy", async () => {
    await renderSheet({ location: { position: { lat: 48.39, lon: -4.48607 } } });

    expect(await screen.findByText("48.39000° N, 4.48607° W")).toBeVisible();
    expect(screen.getByText("Within 8 m · just now")).toBeVisible();
  });

  it("shares the coordinates as text", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderSheet();

    await pressButton("Share my position");

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("46.04812, 5.33905") });
  });

  it("warns that a position is approximate", async () => {
    await renderSheet({ location: { accuracyMetres: 2_000 } });

    expect(await screen.findByText(/This position is approximate/)).toBeVisible();
  });

  it("offers the settings instead of an alert if location is denied", async () => {
    await renderSheet({ location: { permission: "denied" } });

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Alert nearby users" })).toBeDisabled();
  });
});

describe("sending", () => {
  it("opens the Paywall for a free user", async () => {
    const app = await renderSheet({ status: "free" });
    await screen.findByText(/^Needs Premium/);

    await pressButton("Alert nearby users");

    expect(app.getPathname()).toBe("/paywall");
  });

  it.each([
    { recipientsCount: 2, notifiedCount: 1, expected: /^Alert sent at/ },
    { recipientsCount: 2, notifiedCount: 0, expected: "Nobody could be notified" },
    { recipientsCount: 0, notifiedCount: 0, expected: "Nobody was alerted" },
  ])(
    "shows $expected for $notifiedCount of $recipientsCount notified",
    async ({ expected, ...counts }) => {
      await renderSheet({ handlers: { sendDistressAlert: () => buildSentAlert(counts) } });

      await sendAlert();

      expect(await screen.findByRole("heading", { name: expected })).toBeVisible();
    },
  );

  it("sends one request for a double tap", async () => {
    const app = await renderSheet({ handlers: { sendDistressAlert: () => new Promise(() => {}) } });
    await pressButton("Alert nearby users");
    const sendButton = await screen.findByRole("button", { name: "Send alert" });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await screen.findByText("Sending the alert…");
    expect(app.listInputs("sendDistressAlert")).toHaveLength(1);
  });

  it("shows not sent if the phone finds no position", async () => {
    await renderSheet({ location: { position: null } });

    await sendAlert();

    expect(await screen.findByText("Alert not sent")).toBeVisible();
    expect(screen.getByText("Your phone couldn't find your position.")).toBeVisible();
  });

  it("repeats the same ID and message on a retry", async () => {
    const app = await renderSheet({ handlers: { sendDistressAlert: rejectRequest } });
    await sendAlert("Stuck");

    await pressButton("Try again");

    await screen.findByText("Alert not sent");
    const [firstRequest, secondRequest] = app.listInputs("sendDistressAlert");
    expect(secondRequest).toEqual({ ...firstRequest, message: "Stuck" });
  });

  it("shows not sent after the app was killed while sending", async () => {
    const app = await renderSheet({ handlers: { sendDistressAlert: () => new Promise(() => {}) } });
    await sendAlert();
    await screen.findByText("Sending the alert…");

    await app.restartApp({ path: "/sos" });

    expect(await screen.findByText("Alert not sent")).toBeVisible();
  });
});

describe("a swipe down with a typed message", () => {
  async function swipeSheetDown(platform: "android" | "ios") {
    const app = await renderSheet({ path: "/map" });
    await screen.findByLabelText("Your position");
    await pressButton("SOS");
    await pressButton("Alert nearby users");
    const field = await screen.findByLabelText("Message (optional)");
    await fireEventAsync.changeText(field, "Stuck");
    jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(false);
    const platformMock = jest.replaceProperty(Platform, "OS", platform);
    await fireEventAsync(field, platform === "ios" ? "nativeDismissCancelled" : "dismissed", {
      nativeEvent: { dismissCount: 1 },
    });
    platformMock.restore();
    return app;
  }

  it("keeps the sheet on iOS if the user declines to discard the message", async () => {
    const app = await swipeSheetDown("ios");

    expect(app.services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(app.getPathname()).toBe("/sos");
  });

  it("returns to the Map on Android, which has already removed the sheet", async () => {
    const app = await swipeSheetDown("android");

    await waitFor(() => expect(app.getPathname()).toBe("/map"));
  });
});

describe("active alert", () => {
  const handlers = {
    getSentDistressAlert: () => buildSentAlert(),
    cancelDistressAlert: () => buildSentAlert({ state: "resolved" }),
  };

  it("shows on the SOS button after an offline restart", async () => {
    const app = await renderSheet({ handlers });
    await screen.findByLabelText("2 users notified");

    await app.restartApp({ path: "/map", isOnline: false });

    expect(await screen.findByRole("button", { name: "SOS, 2 notified" })).toBeVisible();
  });

  it("prompts for 112 if the network is lost before any push is confirmed", async () => {
    const getSentDistressAlert = () => buildSentAlert({ notifiedCount: 0, isNotifying: true });
    const app = await renderSheet({ handlers: { getSentDistressAlert } });
    await screen.findByText("Sending the alert…");
    await app.setForeground(false);
    await app.setOnline(false);
    const clockMock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 5_000);

    await app.setForeground(true);
    clockMock.mockRestore();

    expect(await screen.findByText("Nobody could be notified")).toBeVisible();
  });

  it("can be cancelled after a lapse", async () => {
    await renderSheet({ status: "lapsed", handlers });

    await pressButton("Cancel alert");

    expect(await screen.findByText(/^You cancelled your alert/)).toBeVisible();
  });

  it("stays on screen if the cancellation fails", async () => {
    await renderSheet({ handlers: { ...handlers, cancelDistressAlert: rejectRequest } });

    await pressButton("Cancel alert");

    expect(await screen.findByText(/The cancellation was not confirmed/)).toBeVisible();
    expect(screen.getByLabelText("2 users notified")).toBeVisible();
  });
});
