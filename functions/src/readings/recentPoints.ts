import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { minBy, round, uniqBy } from "es-toolkit";

import type { LatestPoint, SeriesPoint } from "@/domain/readings/reading";
import { normalizePoints } from "@/functions/readings/series";

/** How far from exactly one hour earlier the reference of `hourChange` may be. */
const REFERENCE_TOLERANCE_MS = 15 * millisecondsInMinute;

/** Bounds the size of the snapshot whatever a station's time step. */
const MIN_STEP_MS = 5 * millisecondsInMinute;

/** Returns the last of `points`, which may be unsorted, and those that `getLatestPoint` needs. */
export function selectRecentPoints(points: SeriesPoint[]): SeriesPoint[] {
  const newestFirst = normalizePoints(points).reverse();
  const startTime = (newestFirst[0]?.time ?? 0) - millisecondsInHour - REFERENCE_TOLERANCE_MS;
  const recentPoints = newestFirst.filter(({ time }) => time >= startTime);
  return uniqBy(recentPoints, ({ time }) => Math.floor(time / MIN_STEP_MS)).reverse();
}

/** `points` is sorted by time. Returns undefined if it is empty. */
export function getLatestPoint(points: SeriesPoint[]): LatestPoint | undefined {
  const lastPoint = points.at(-1);
  if (!lastPoint) return undefined;

  const hourEarlier = lastPoint.time - millisecondsInHour;
  const getOffset = ({ time }: SeriesPoint): number => Math.abs(time - hourEarlier);
  const candidates = points.filter((point) => getOffset(point) <= REFERENCE_TOLERANCE_MS);
  const reference = minBy(candidates, getOffset);
  return {
    ...lastPoint,
    hourChange: reference ? round(lastPoint.value - reference.value, 3) : null,
  };
}
