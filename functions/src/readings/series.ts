import type { Quantity, SeriesPoint } from "@/domain/readings/reading";

/** Points of one quantity at one station, oldest first, with distinct times. */
export type Series = { stationCode: string; quantity: Quantity; points: SeriesPoint[] };

/** Sorts `points` by time. Of several points with the same time, the last one remains. */
export function normalizePoints(points: SeriesPoint[]): SeriesPoint[] {
  const pointsByTime = new Map(points.map((point) => [point.time, point]));
  return [...pointsByTime.values()].sort((first, second) => first.time - second.time);
}
