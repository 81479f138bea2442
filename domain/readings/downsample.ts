import { compact, groupBy, maxBy, minBy, uniq } from "es-toolkit";

import type { SeriesPoint } from "@/domain/readings/reading";

/** The minimum and the maximum. */
const MIN_POINT_COUNT = 2;

function findExtremes(points: SeriesPoint[]): SeriesPoint[] {
  return compact([minBy(points, ({ value }) => value), maxBy(points, ({ value }) => value)]);
}

/**
 * Returns at most `maxPointCount` of `points`, which is sorted by time: the first, the last, and
 * the minimum and maximum of each of equal time intervals. Averaging would flatten a flood peak.
 * If `maxPointCount` is below 4, the minimum and maximum have priority over the first and last.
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

  const intervalCount = Math.max(Math.floor((maxPointCount - 2) / 2), 1);
  const intervalMs = (lastPoint.time - firstPoint.time + 1) / intervalCount;
  const intervals = groupBy(points, ({ time }) =>
    Math.floor((time - firstPoint.time) / intervalMs),
  );
  const extremes = Object.values(intervals).flatMap(findExtremes);
  const keptPoints = new Set(uniq([...extremes, lastPoint, firstPoint]).slice(0, maxPointCount));
  return points.filter((point) => keptPoints.has(point));
}
