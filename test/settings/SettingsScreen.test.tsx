import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { ApiError } from "@/domain/api/ApiError";
import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { fillField, pressButton } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";
import { buildAccount } from "@/test/support/app/sampleData";
import { listStoredUserData, storeOutboxEntry } from "@/test/support/app/storedUserData";

const path = "/settings";

it.each([
  ["free", "You are on the free plan"],
  ["premium", /^Active until \d/],
  ["lapsed", /^Ended on \d/],
] as const)("shows the premium status of a %s user", async (status, expectedText) => {
  await renderApp({ path, status });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("opens the Paywall from the upgrade button", async () => {
  const app = await renderApp({ path, status: "free" });

  await pressButton("Upgrade to Premium");

  await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
});

it("requests a permission from its row", async () => {
  await renderApp({ path, location: { permission: "undetermined" } });

  await pressButton(/Tap to see what is near you/);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Location" })).toHaveTextContent(/Allowed/),
  );
});

it("shows the new pseudonym after saving it", async () => {
  const updatePseudonym = ({ pseudonym }) => ({ ...buildAccount("free"), pseudonym });
  const { services } = await renderApp({ path, status: "free", handlers: { updatePseudonym } });
  await pressButton("Pseudonym");
  await fillField("Your pseudonym", "Hélène");

  await pressButton("Save");

  expect(await screen.findByText("Hélène")).toBeVisible();
  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it("verifies a session that a function refuses, instead of ending it", async () => {
  const getAccount = () => Promise.reject(new ApiError("unauthenticated", "Injected failure"));

  const { services } = await renderApp({ path, status: "free", handlers: { getAccount } });

  await waitFor(() => expect(services.auth.verifySession).toHaveBeenCalled());
  expect(screen.getByText(AUTH_USER.email)).toBeVisible();
});

describe("sign-out", () => {
  it("removes the user's data from the phone", async () => {
    await renderApp({ path, status: "premium" });
    await screen.findByText("Truite 4821");

    await pressButton("Sign out");

    await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
  });

  it("removes the cached photos", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    await renderApp({ path, status: "premium" });

    await pressButton("Sign out");

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
  });

  it("deletes the exported catch logs", async () => {
    const { services } = await renderApp({ path, status: "premium" });

    await pressButton("Sign out");

    await waitFor(() => expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1));
  });

  it("removes a failed SOS message", async () => {
    const attempt = {
      alertId: "alert-1",
      userId: AUTH_USER.id,
      message: "Stuck on a gravel bank",
      startedAt: Date.now(),
      status: "notSent",
      failure: "noPosition",
    };
    await AsyncStorage.setItem("store:distressAttempt", JSON.stringify({ attempt }));
    await renderApp({ path, status: "premium" });

    await pressButton("Sign out");

    await waitFor(async () => expect(await listStoredUserData()).toEqual([]));
  });

  it("keeps unsent changes", async () => {
    const key = await storeOutboxEntry(AUTH_USER.id);
    await renderApp({ path, status: "premium" });

    await pressButton("Sign out");

    await screen.findByRole("button", { name: "Sign in" });
    expect(await AsyncStorage.getAllKeys()).toContain(key);
  });

  it("warns about unsent changes", async () => {
    await storeOutboxEntry(AUTH_USER.id);
    const { services } = await renderApp({ path, status: "premium" });

    await pressButton("Sign out");

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining("alerts. 1 unsent change will") }),
    );
  });
});
