import type { Position } from "@/domain/geo/position";

export type WeatherSnapshot = Position & {
  time: number;
  tempC: number;
  /** At sea level; null where the weather station does not report it. */
  pressureHpa: number | null;
  /** The values are a mean for the month and hour, not an observation at `time`. */
  kind: "seasonal-average";
  /** The weather station that the values come from: "Lyon". */
  sourceName: string;
};
