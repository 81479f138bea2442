import type { WeatherSnapshot } from "@/domain/weather/weather";

export type WeatherApi = {
  /** Needs premium. Returns null if the weather source has no value for the station. */
  getStationWeather(input: { stationCode: string }): WeatherSnapshot | null;
};
