import { compact, groupBy, maxBy, minBy } from "es-toolkit";

import type { SeriesPoint } from "@/domain/readings/reading";

/** The first and last points, and the minimum and maximum of one interval. */
const MIN_POINT_COUNT = 4;

function findExtremes(points: SeriesPoint[]): SeriesPoint[] {
  return compact([minBy(points, ({ value }) => value), maxBy(points, ({ value }) => value)]);
}

/**
 * Returns at most `maxPointCount` of `points`, which is sorted by time: the first, the last, and
 * the minimum and maximum of each of equal time intervals. Averaging would flatten a flood peak.
 */
export function downsampleSeries(points: SeriesPoint[], maxPointCount: number): SeriesPoint[] {
  if (!Number.isInteger(maxPointCount) || maxPointCount < MIN_POINT_COUNT) {
    throw new RangeError(
      `maxPointCount must be an integer of at least ${MIN_POINT_COUNT}, received ${maxPointCount}`,
    );
  }
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length <= maxPointCount) return points;

  const intervalCount = Math.floor((maxPointCount - 2) / 2);
  const intervalMs = (lastPoint.time - firstPoint.time + 1) / intervalCount;
  const intervals = groupBy(points, ({ time }) =>
    Math.floor((time - firstPoint.time) / intervalMs),
  );
  const keptPoints = new Set([
    firstPoint,
    ...Object.values(intervals).flatMap(findExtremes),
    lastPoint,
  ]);
  return points.filter((point) => keptPoints.has(point));
}
