import { formatDecimal } from "@/domain/format/numbers";
import type { Language } from "@/domain/language";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import { i18n } from "@/i18n/i18n";

export const TEMPERATURE_UNIT = "°C";
export const PRESSURE_UNIT = "hPa";

/** Returns "17 °C · 1016 hPa (avg.)". */
export function formatWeather(
  { tempC, pressureHpa }: Pick<WeatherSnapshot, "tempC" | "pressureHpa">,
  language: Language,
): string {
  const values = [`${formatDecimal(tempC, 0, language)}\u00a0${TEMPERATURE_UNIT}`];
  if (pressureHpa !== null) {
    values.push(`${formatDecimal(pressureHpa, 0, language)}\u00a0${PRESSURE_UNIT}`);
  }
  return i18n.getFixedT(language, "weather")("average", { values: values.join(" · ") });
}
