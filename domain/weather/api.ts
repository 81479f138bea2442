export type WeatherApi = object;
