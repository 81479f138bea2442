import type { LatestReading, SeriesPoint } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import type { WeatherSnapshot } from "@/domain/weather/weather";

/** Everything that one card of the Favourites tab shows. */
export type Favourite = {
  station: Station;
  latestReading: LatestReading;
  /** The last 24 h of the primary quantity of `latestReading`, downsampled, oldest first. */
  points: SeriesPoint[];
  /** Null without premium, and where the weather source has no value. */
  weather: WeatherSnapshot | null;
};
