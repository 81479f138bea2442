import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { AUTH_USER } from "@/test/support/app/fakeAuth";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildLatestPoint, SAONE, SEINE } from "@/test/support/app/sampleData";

const path = `/station/${AIN.code}`;

it.each([
  ["the flow", "41.8 m³/s"],
  ["the height", "0.92 m"],
  ["the change over the last hour", "Rising · +12.0 in 1 h"],
  ["the reading time", /^at \d\d:\d\d · 12 min ago$/],
  ["the town and department", "Pont-d'Ain · Ain (01)"],
])("shows %s", async (_content, expectedText) => {
  await renderApp({ path });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("summarises the chart for screen readers", async () => {
  await renderApp({ path });

  const chart = await screen.findByRole("img", { name: /^Last 24 hours/ });

  expect(chart).toHaveAccessibleName(/Flow chart\. Lowest 20\.0 m³\/s\. Highest 43\.0 m³\/s/);
});

it("switches the chart to height", async () => {
  await renderApp({ path });

  fireEvent.press(await screen.findByRole("radio", { name: "Height" }));

  expect(await screen.findByRole("img", { name: /Height chart/ })).toBeVisible();
});

it("charts the height of a height-only station", async () => {
  await renderApp({ path: `/station/${SAONE.code}` });

  expect(await screen.findByRole("img", { name: /Height chart/ })).toBeVisible();
});

it("shows the value under a drag on the chart", async () => {
  await renderApp({ path });
  await screen.findByRole("img", { name: /Flow chart/ });

  act(() => getByGestureTestId("chart-drag").handlers.onUpdate({ x: 0 }));

  expect(screen.getByText("20.0 m³/s")).toBeVisible();
});

it("gives the time of the last value when there is no recent reading", async () => {
  await renderApp({ path: `/station/${SEINE.code}` });

  expect(await screen.findByText("No recent reading")).toBeVisible();
  expect(screen.getByText(/^Last value: \w+, \d\d:\d\d · 5 h ago$/)).toBeVisible();
});

it("gives the height its own age when it differs from the flow's", async () => {
  const reading = { flow: buildLatestPoint(41.8, 12), height: buildLatestPoint(0.92, 45) };

  await renderApp({ path, handlers: { getLatestReadings: () => ({ [AIN.code]: reading }) } });

  expect(await screen.findByText("45 min ago")).toBeVisible();
});

it("shows a viewed chart after a cold start offline", async () => {
  const app = await renderApp({ path });
  await screen.findByRole("img", { name: /Flow chart/ });

  await app.restartApp({ path, isOnline: false });

  expect(await screen.findByRole("img", { name: /Flow chart/ })).toBeVisible();
});

it("says that an unknown station was not found", async () => {
  await renderApp({ path: "/station/X000000000" });

  expect(await screen.findByText("Station not found")).toBeVisible();
});

describe("a locked range chosen while signed out", () => {
  async function chooseRangeSignedOut(status) {
    const app = await renderApp({ path, status });
    await act(() => app.services.auth.setUser(null));
    fireEvent.press(await screen.findByRole("radio", { name: "7 d" }));
    await waitFor(() => expect(app.getPathname()).toBe("/sign-in"));
    return app;
  }

  it("opens after a premium user signs in", async () => {
    const app = await chooseRangeSignedOut("premium");

    await act(() => app.services.auth.setUser(AUTH_USER));

    expect(await screen.findByRole("img", { name: /^Last 7 days/ })).toBeVisible();
  });

  it("leads to the Paywall after a free user signs in", async () => {
    const app = await chooseRangeSignedOut("free");

    await act(() => app.services.auth.setUser(AUTH_USER));

    await waitFor(() => expect(app.getPathname()).toBe("/paywall"));
  });

  it("is dropped if the user closes Sign-in", async () => {
    await chooseRangeSignedOut("premium");

    act(() => router.back());

    expect(await screen.findByRole("img", { name: /^Last 24 hours/ })).toBeVisible();
  });
});
