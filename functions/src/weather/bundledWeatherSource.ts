import type { WeatherSource } from "@/functions/services/ServerServices";
import weatherStations from "@/functions/weather/averages.generated.json";
import { findSeasonalAverage } from "@/functions/weather/findSeasonalAverage";

/** Serves the means that `npm run weather:build` computes from Météo-France's observations. */
export const bundledWeatherSource: WeatherSource = {
  getWeather: async (position, time) => findSeasonalAverage(weatherStations, position, time),
};
