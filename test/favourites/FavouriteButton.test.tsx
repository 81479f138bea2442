import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { router } from "expo-router";

import type { PremiumStatus } from "@/domain/account/account";
import { ApiError } from "@/domain/api/ApiError";
import type { Station } from "@/domain/stations/station";
import { buildSettings } from "@/test/support/alerts";
import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { createFavouriteHandlers, ORB } from "@/test/support/app/favourites";
import { pressButton } from "@/test/support/app/formActions";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildAccount, SAONE, SEINE } from "@/test/support/app/sampleData";

const ADD = "Add to favourites";
const REMOVE = "Remove from favourites";
const AIN_INPUT = { stationCode: AIN.code };

async function renderStation(
  status: PremiumStatus | undefined,
  favourites: Station[],
  handlers = {},
) {
  const app = await renderApp({
    path: `/station/${AIN.code}`,
    status,
    handlers: { ...createFavouriteHandlers(favourites), ...handlers },
  });
  await screen.findByLabelText(/^Last 24 hours/);
  return app;
}

it("fills the star before the server answers", async () => {
  await renderStation("free", [], { addFavourite: () => new Promise(() => undefined) });

  await pressButton(ADD);

  expect(await screen.findByLabelText(REMOVE)).toBeVisible();
});

it("empties the star again when the request fails", async () => {
  const app = await renderStation("free", []);
  await app.setOnline(false);

  await pressButton(ADD);

  await screen.findByText(/Amont can't be reached/);
  expect(await screen.findByLabelText(ADD)).toBeVisible();
});

it("removes a favourite", async () => {
  const app = await renderStation("free", [AIN]);

  await pressButton(REMOVE);

  await waitFor(() => expect(app.listInputs("removeFavourite")).toEqual([AIN_INPUT]));
});

it("holds a removal until the addition before it has an answer", async () => {
  const app = await renderStation("free", [], { addFavourite: () => new Promise(() => undefined) });

  await pressButton(ADD);
  await pressButton(REMOVE);

  await screen.findByLabelText(ADD);
  expect(app.listInputs("removeFavourite")).toEqual([]);
});

it("does not send a waiting edit after the user has changed", async () => {
  let resolveAddition;
  const addFavourite = () => new Promise((resolve) => (resolveAddition = resolve));
  const app = await renderStation("free", [], { addFavourite });
  await pressButton(ADD);
  await pressButton(REMOVE);
  await act(() => app.services.auth.setUser({ id: "user-2", email: "next@example.test" }));

  await act(async () => resolveAddition(null));

  expect(app.listInputs("removeFavourite")).toEqual([]);
});

it.each(["free", "lapsed"] as const)("opens the Paywall for a %s user's fourth", async (status) => {
  const app = await renderStation(status, [SAONE, SEINE, ORB]);

  await pressButton(ADD);

  expect(app.getPathname()).toBe("/paywall");
});

it("opens one Paywall for a double tap", async () => {
  const app = await renderStation("free", [SAONE, SEINE, ORB]);
  const star = screen.getByLabelText(ADD);

  await act(async () => {
    fireEvent.press(star);
    fireEvent.press(star);
  });

  await act(async () => router.back());
  expect(app.getPathname()).toBe(`/station/${AIN.code}`);
});

it("adds a premium user's fourth", async () => {
  const app = await renderStation("premium", [SAONE, SEINE, ORB]);

  await pressButton(ADD);

  await waitFor(() => expect(app.listInputs("addFavourite")).toEqual([AIN_INPUT]));
});

it("opens the Paywall when only the server knows that the limit is reached", async () => {
  const app = await renderStation("free", [], {
    addFavourite: () => Promise.reject(new ApiError("favourite-limit", "Refused by the test")),
  });

  await pressButton(ADD);

  await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
});

it("opens the Paywall when the account loads between the tap and the refusal", async () => {
  let resolveAccount, rejectAddition;
  const app = await renderStation("free", [], {
    getAccount: () => new Promise((resolve) => (resolveAccount = resolve)),
    addFavourite: () => new Promise((_resolve, reject) => (rejectAddition = reject)),
  });
  await pressButton(ADD);
  await screen.findByLabelText(REMOVE);
  resolveAccount(buildAccount("free"));
  await act(() => delay(50));

  rejectAddition(new ApiError("favourite-limit", "Refused by the test"));

  await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
});

it("adds the favourite once a signed-out user has signed in", async () => {
  const app = await renderStation(undefined, []);
  await pressButton(ADD);

  await act(() => app.services.auth.setUser(AUTH_USER));

  await waitFor(() => expect(app.listInputs("addFavourite")).toEqual([AIN_INPUT]));
});

it("keeps a favourite with an alert rule if the user cancels the confirmation", async () => {
  const app = await renderStation("premium", [AIN], { listAlertRules: () => [buildSettings()] });
  app.services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton(REMOVE);

  await waitFor(() => expect(app.services.dialogs.requestConfirmation).toHaveBeenCalled());
  expect(app.listInputs("removeFavourite")).toEqual([]);
});
