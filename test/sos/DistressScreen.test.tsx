import { fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "@/domain/api/ApiError";
import type { DistressAlertDetail } from "@/domain/sos/distressAlert";
import { renderApp } from "@/test/support/app/renderApp";
import { ALERT_ID, buildReceivedAlert } from "@/test/support/app/sampleDistress";

const PATH = `/distress/${ALERT_ID}`;

function renderAlert(alert: DistressAlertDetail, options: Parameters<typeof renderApp>[0] = {}) {
  const handlers = { getDistressAlert: () => alert, listReceivedDistressAlerts: () => [alert] };
  return renderApp({ path: PATH, status: "premium", handlers, ...options });
}

it("shows the pseudonym, the distance, the bearing and the message", async () => {
  await renderAlert(buildReceivedAlert());

  expect(await screen.findByText("2.0 km north of you")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Ombre 27 needs help" })).toBeVisible();
  expect(screen.getByText("“Stuck on the gravel bar”")).toBeVisible();
});

it("shows a message containing interpolation syntax unchanged", async () => {
  await renderAlert(buildReceivedAlert({ message: "$t(title) {{message}} $&" }));

  expect(await screen.findByText("“$t(title) {{message}} $&”")).toBeVisible();
});

it("shows the sender's coordinates without location permission", async () => {
  await renderAlert(buildReceivedAlert(), { location: { permission: "denied" } });

  expect(await screen.findByText("46.06612° N, 5.33905° E")).toBeVisible();
});

it("says that an acknowledgement made offline was not sent", async () => {
  const app = await renderAlert(buildReceivedAlert());
  const button = await screen.findByRole("button", { name: "I'm coming" });
  await app.setOnline(false);

  fireEvent.press(button);

  expect(await screen.findByText(/^Your answer was not sent/)).toBeVisible();
});

it.each([
  { state: "resolved", expected: "Alert cancelled" },
  { state: "expired", expected: "Alert expired" },
] as const)("offers only 112 for an alert that is $state", async ({ state, expected }) => {
  await renderAlert(buildReceivedAlert({ state, position: null, message: null }));

  await screen.findByRole("heading", { name: expected });

  expect(screen.getByRole("button", { name: "Call 112" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "I'm coming" })).toBeNull();
});

it("stops showing an alert that the server has deleted", async () => {
  const app = await renderAlert(buildReceivedAlert());
  await screen.findByRole("button", { name: "I'm coming" });
  await app.setForeground(false);
  app.handlers.getDistressAlert = () => Promise.reject(new ApiError("not-found", "Deleted"));

  await app.setForeground(true);

  expect(await screen.findByText("Alert unavailable")).toBeVisible();
});

it("asks a signed-out user to sign in", async () => {
  await renderAlert(buildReceivedAlert(), { status: undefined });

  expect(await screen.findByText("Sign in to see this alert")).toBeVisible();
});

it("opens from the Map without a push", async () => {
  const app = await renderAlert(buildReceivedAlert(), { path: "/map" });

  fireEvent.press(await screen.findByText("Ombre 27 needs help"));

  expect(app.getPathname()).toBe(PATH);
});

it("shows an alert as outdated after an offline restart", async () => {
  const app = await renderAlert(buildReceivedAlert());
  await screen.findByText("2.0 km north of you");

  await app.restartApp({ path: PATH, isOnline: false });

  expect(await screen.findByText(/^Can't refresh/)).toBeVisible();
  expect(screen.getByText("46.06612° N, 5.33905° E")).toBeVisible();
});
