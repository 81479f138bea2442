import pTimeout from "p-timeout";

import type { Position } from "@/domain/geo/position";
import type { WeatherSnapshot } from "@/domain/weather/weather";
import { logError } from "@/functions/log";
import type { ServerServices } from "@/functions/services/ServerServices";

const WEATHER_TIMEOUT_MS = 3_000;

/** Returns null if the source has no value, fails or takes more than 3 s. Never rejects. */
export async function findWeather(
  { weatherSource }: ServerServices,
  position: Position,
  time: number,
): Promise<WeatherSnapshot | null> {
  try {
    return await pTimeout(weatherSource.getWeather(position, time), {
      milliseconds: WEATHER_TIMEOUT_MS,
    });
  } catch (error) {
    logError("weather-failed", error);
    return null;
  }
}
