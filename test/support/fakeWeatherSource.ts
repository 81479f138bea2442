import type { WeatherSource } from "@/functions/services/ServerServices";

export function createFakeWeatherSource(): WeatherSource {
  return {
    getWeather: async ({ lat, lon }, time) => ({
      lat,
      lon,
      time,
      tempC: 17,
      pressureHpa: 1016,
      kind: "seasonal-average",
      sourceName: "Lyon",
    }),
  };
}
