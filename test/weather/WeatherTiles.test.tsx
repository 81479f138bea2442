import { screen } from "@testing-library/react-native";

import type { PremiumStatus } from "@/domain/account/account";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import { LYON_WEATHER } from "@/test/support/app/favourites";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN } from "@/test/support/app/sampleData";

function renderStation(status: PremiumStatus, weather: WeatherSnapshot | null = LYON_WEATHER) {
  return renderApp({
    path: `/station/${AIN.code}`,
    status,
    handlers: { getStationWeather: () => weather },
  });
}

it.each(["17 °C", "1016 hPa", "Air and pressure: seasonal average at Lyon"])(
  "shows a premium user %s",
  async (text) => {
    await renderStation("premium");

    expect(await screen.findByText(text)).toBeVisible();
  },
);

it("says so when the weather source has no value", async () => {
  await renderStation("premium", null);

  expect(await screen.findByText("Air and pressure: not available")).toBeVisible();
});

it.each(["free", "lapsed"] as const)("shows a %s user no weather", async (status) => {
  await renderStation(status);
  await screen.findByLabelText(/^Last 24 hours/);

  expect(screen.queryByText("Pressure")).toBeNull();
});
