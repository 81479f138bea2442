import { formatWeather } from "@/weather/formatWeather";

it.each([
  [17.2, 1015.8, "en", "17\u00a0°C · 1016\u00a0hPa (avg.)"],
  [17.2, 1015.8, "fr", "17\u00a0°C · 1016\u00a0hPa (moy.)"],
  [-1.6, null, "en", "−2\u00a0°C (avg.)"],
  [-0.3, null, "en", "0\u00a0°C (avg.)"],
] as const)("formats %d °C and %s hPa in %s", (tempC, pressureHpa, language, expected) => {
  expect(formatWeather({ tempC, pressureHpa }, language)).toBe(expected);
});
