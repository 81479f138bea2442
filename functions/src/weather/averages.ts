import { millisecondsInHour } from "date-fns/constants";

import type { Position } from "@/domain/geo/position";

const OBSERVATION_INTERVAL_HOURS = 3;
const OBSERVATIONS_PER_DAY = 24 / OBSERVATION_INTERVAL_HOURS;

/** One bucket for each month and each observation hour (00, 03, ... 21 UTC). */
export const BUCKET_COUNT = 12 * OBSERVATIONS_PER_DAY;

/** Each array has one mean per bucket, or null where the station has too few observations. */
export type WeatherStationAverages = Position & {
  name: string;
  tempC: (number | null)[];
  pressureHpa: (number | null)[];
};

/** Returns the bucket of the observation hour nearest to `time`. */
export function getBucketIndex(time: number): number {
  const intervalMs = OBSERVATION_INTERVAL_HOURS * millisecondsInHour;
  const date = new Date(Math.round(time / intervalMs) * intervalMs);
  return (
    date.getUTCMonth() * OBSERVATIONS_PER_DAY + date.getUTCHours() / OBSERVATION_INTERVAL_HOURS
  );
}
