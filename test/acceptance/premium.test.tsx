import { fireEvent, screen, within } from "@testing-library/react-native";
import { format, nextMonday, subDays } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { PremiumStatus } from "@/domain/account/account";
import { createUser, launchApp, runCommand } from "@/test/support/app/launchApp";

async function chooseThirtyDays(status: PremiumStatus) {
  const user = await createUser(status);
  await launchApp({ user, path: `/station/${STATION_CODES.ain}` });
  fireEvent.press(await screen.findByRole("radio", { name: "30 d" }));
  return user;
}

it("check 5: charts 30 days for a premium user", async () => {
  await chooseThirtyDays("premium");

  const chart = await screen.findByLabelText(/^Last 30 days\. Flow chart/);
  const earlyTickLabel = format(nextMonday(subDays(Date.now(), 26)), "d MMM");
  expect(within(chart).getByText(earlyTickLabel)).toBeVisible();
});

it("check 5: the server sends a premium user a month of readings", async () => {
  const user = await createUser("premium");

  const { flow: points } = await user.call("getStationHistory", {
    stationCode: STATION_CODES.ain,
    range: "30d",
  });

  // A new database holds what Hub'Eau serves: one calendar month, which is 28 days in March.
  expect((points.at(-1).time - points[0].time) / millisecondsInDay).toBeGreaterThan(27);
});

it("check 5: keeps a free user on 24 h, after offering the Paywall", async () => {
  await chooseThirtyDays("free");
  await screen.findByRole("heading", { name: "Amont Premium" });

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByLabelText(/^Last 24 hours\. Flow chart/)).toBeVisible();
});

it.each(["7d", "30d"] as const)("check 5: the server refuses %s to a free user", async (range) => {
  const user = await createUser("free");

  const result = user.call("getStationHistory", { stationCode: STATION_CODES.ain, range });

  await expect(result).rejects.toMatchObject({ reason: "premium-required" });
});

it("charts 30 days as soon as a free user has subscribed", async () => {
  await chooseThirtyDays("free");

  fireEvent.press(await screen.findByRole("button", { name: "Subscribe" }));

  expect(await screen.findByLabelText(/^Last 30 days/)).toBeVisible();
});

it("returns to 24 h when the store ends the subscription", async () => {
  const user = await chooseThirtyDays("premium");
  await screen.findByLabelText(/^Last 30 days/);

  await runCommand("expire", user.email);

  expect(await screen.findByLabelText(/^Last 24 hours/)).toBeVisible();
});
