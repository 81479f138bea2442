import type { WeatherSource } from "@/functions/services/ServerServices";

export const bundledWeatherSource: WeatherSource = { getWeather: async () => null };
