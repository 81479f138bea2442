import type { WeatherApi } from "@/domain/weather/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import type { ServerServices } from "@/functions/services/ServerServices";
import { getStationWeather } from "@/functions/weather/getStationWeather";

export function createWeatherFunctions(services: ServerServices): Callables<WeatherApi> {
  return { getStationWeather: createUserCallable(services, getStationWeather) };
}
