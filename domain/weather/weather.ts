import type { Position } from "@/domain/geo/position";

export type WeatherSnapshot = Position & {
  time: number;
  tempC: number;
  /** At sea level; null if no weather station in range reports it. */
  pressureHpa: number | null;
  /** The values are a mean for the month and hour, not an observation at `time`. */
  kind: "seasonal-average";
  /** The weather stations that the values come from: "Lyon", or "Embrun / Nice". */
  sourceName: string;
};
