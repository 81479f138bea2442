import AsyncStorage from "@react-native-async-storage/async-storage";
import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { RefreshControl } from "react-native";

import { ApiError } from "@/domain/api/ApiError";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildLatestPoint, SEINE } from "@/test/support/app/sampleData";

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function listRivers() {
  return screen.UNSAFE_getByType(FlashList.type).props.data.map(({ station }) => station.river);
}

afterEach(() => jest.spyOn(Date, "now").mockRestore());

it.each([
  ["a flow", "L'Ain, Pont-d'Ain, 41.8 m³/s, Rising, 12 min ago"],
  ["a height-only station", "La Saône, Trévoux, 1.84 m, Falling, Height · 32 min ago"],
  ["a stale reading without a trend", "La Seine, Alfortville, 349 m³/s, Stale · 5 h ago"],
])("lists %s", async (_case, expectedLabel) => {
  await renderApp();

  expect(await screen.findByRole("button", { name: expectedLabel })).toBeVisible();
});

it("omits a station that has never reported", async () => {
  await renderApp({
    handlers: { getLatestReadings: () => ({ [AIN.code]: { flow: buildLatestPoint(1, 1) } }) },
  });

  await waitFor(() => expect(listRivers()).toEqual(["L'Ain"]));
});

it("filters by the search text", async () => {
  await renderApp();

  fireEvent.changeText(await screen.findByRole("searchbox"), "saone");

  await waitFor(() => expect(listRivers()).toEqual(["La Saône"]));
});

it("clears a search that has no result", async () => {
  await renderApp();
  fireEvent.changeText(await screen.findByRole("searchbox"), "amazone");

  fireEvent.press(await screen.findByText("Show all stations"));

  await waitFor(() => expect(listRivers()).toHaveLength(3));
});

it("filters by department", async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole("button", { name: "Department" }));
  fireEvent.press(await screen.findByText("Val-de-Marne"));

  await waitFor(() => expect(listRivers()).toEqual(["La Seine"]));
});

it("says that the departments cannot load offline", async () => {
  await renderApp({ path: "/departments", isOnline: false });

  expect(await screen.findByText("No connection")).toBeVisible();
});

it("opens a station once on a double tap", async () => {
  const { getPathname } = await renderApp();
  const row = await screen.findByText("L'Ain");
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await screen.findByText("Alert settings");

  await act(async () => router.back());

  expect(getPathname()).toBe("/");
});

it("sorts by distance with the near me filter", async () => {
  await renderApp({ location: { position: SEINE } });

  fireEvent.press(await screen.findByText("Near me"));

  await waitFor(() => expect(listRivers()).toEqual(["La Seine", "La Saône", "L'Ain"]));
});

it("says when the position for near me cannot be found", async () => {
  await renderApp({ location: { position: null } });

  fireEvent.press(await screen.findByText("Near me"));

  expect(await screen.findByText(/position couldn't be found/)).toBeVisible();
});

it("hides the near me filter without location permission", async () => {
  await renderApp({ location: { permission: "denied" } });
  await screen.findByText("Use my location");

  expect(screen.queryByText("Near me")).toBeNull();
});

it("turns on near me once location is granted from the link", async () => {
  await renderApp({ location: { permission: "undetermined" } });

  fireEvent.press(await screen.findByText("Use my location"));

  expect(await screen.findByRole("button", { name: "Near me", selected: true })).toBeVisible();
});

it("loads new readings on a pull", async () => {
  const app = await renderApp();
  await screen.findByText("L'Ain");
  app.handlers.getLatestReadings = () => ({ [AIN.code]: { flow: buildLatestPoint(57.6, 1) } });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("57.6 m³/s")).toBeVisible();
});

it("says that the readings are cached when a refresh fails online", async () => {
  const app = await renderApp();
  await screen.findByText("L'Ain");
  app.handlers.getLatestReadings = () => Promise.reject(new ApiError("network", "Timeout"));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(/^Couldn't refresh/)).toBeVisible();
});

it("advances the age of a reading", async () => {
  const app = await renderApp();
  await screen.findByText("12 min ago");
  await app.setOnline(false);
  await app.setForeground(false);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 600_000);
  await app.setForeground(true);

  expect(screen.getByText("22 min ago")).toBeVisible();
});

it("loads the list on retry after a failure", async () => {
  const getStations = jest
    .fn()
    .mockRejectedValueOnce(new ApiError("rate-limited", ""))
    .mockResolvedValue([AIN]);
  await renderApp({ handlers: { getStations } });

  fireEvent.press(await screen.findByText("Try again"));

  expect(await screen.findByText("L'Ain")).toBeVisible();
});

it("shows the cached list after a cold start offline", async () => {
  const app = await renderApp();
  await screen.findByText("L'Ain");

  await app.restartApp({ isOnline: false });

  expect(await screen.findByText("41.8 m³/s")).toBeVisible();
  expect(screen.getByText(/^Offline/)).toBeVisible();
});

it("shows the cached list while no request and no auth check has completed", async () => {
  const app = await renderApp({ status: "free" });
  await screen.findByText("L'Ain");
  const stallRequest = () => new Promise(() => undefined);
  Object.assign(app.services.backend, { call: stallRequest, fetchSnapshot: stallRequest });
  app.services.auth.onUserChange = () => () => undefined;

  await app.restartApp();

  expect(await screen.findByText("41.8 m³/s")).toBeVisible();
});

it("starts when every stored value is corrupt", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderApp({ status: "free" });
  await screen.findByText("L'Ain");
  await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, '{"data":']));

  await app.restartApp();

  expect(await screen.findByText("41.8 m³/s")).toBeVisible();
});
