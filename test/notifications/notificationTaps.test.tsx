import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScreenStackItem } from "react-native-screens";

import { createFakePhonePush } from "@/dev/fakes/fakePhonePush";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildLatestPoint } from "@/test/support/app/sampleData";

const STATION_TARGET = { type: "station", stationCode: AIN.code } as const;

function startFromNotification() {
  const push = createFakePhonePush("test-device-token");
  push.openNotification(STATION_TARGET);
  return renderApp({ status: "premium", services: { push } });
}

it("opens the station of the notification that started the app", async () => {
  const { getPathname } = await startFromNotification();

  await waitFor(() => expect(getPathname()).toBe(`/station/${AIN.code}`));
});

it("keeps the tabs behind a station opened from a cold start", async () => {
  await startFromNotification();
  await screen.findByText("Alert settings");

  expect(router.canGoBack()).toBe(true);
});

it("shows the new reading, not the cached one, after a tap", async () => {
  const { services, handlers } = await renderApp({ status: "premium" });
  await screen.findByText(AIN.river);
  handlers.getLatestReadings = () => ({ [AIN.code]: { flow: buildLatestPoint(77.7, 1) } });

  services.push.openNotification(STATION_TARGET);
  await screen.findByText("Alert settings");

  expect(await screen.findByText("77.7 m³/s")).toBeVisible();
});

it("opens a distress alert", async () => {
  const alertId = "3f0c1a52-7a54-4f0e-9d55-0d8f3b1c2e47";
  const { services, getPathname } = await renderApp({ status: "premium" });

  services.push.openNotification({ type: "distress", alertId });

  await waitFor(() => expect(getPathname()).toBe(`/distress/${alertId}`));
});

it.each([
  { path: "/alerts", expectedPresentation: "push" },
  { path: "/sos", expectedPresentation: "modal" },
])("presents a station above $path as a $expectedPresentation", async (example) => {
  const { services } = await renderApp({ status: "premium", path: example.path });

  services.push.openNotification(STATION_TARGET);
  await screen.findByText("Alert settings");

  const topScreen = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .findLast(({ props }) => props.stackPresentation);
  expect(topScreen.props.stackPresentation).toBe(example.expectedPresentation);
});
