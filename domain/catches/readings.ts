import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { minBy } from "es-toolkit";

import { HISTORY_DURATIONS_MS } from "@/domain/readings/history";
import type { SeriesPoint } from "@/domain/readings/reading";

export const MAX_READING_OFFSET_MS = millisecondsInHour;

const MIN_LOOKUP_DELAY_MS = 5 * millisecondsInMinute;
/** Hub'Eau outages last days, and the backlog is published afterwards. */
const MAX_LOOKUP_DURATION_MS = 7 * millisecondsInDay;

/** Returns the value of the point nearest to `time`, or null if none is within 1 h. */
export function findNearestValue(points: SeriesPoint[], time: number): number | null {
  const candidates = points.filter((point) => Math.abs(point.time - time) <= MAX_READING_OFFSET_MS);
  return minBy(candidates, (point) => Math.abs(point.time - time))?.value ?? null;
}

export function isWithinHistory(time: number, now: number): boolean {
  return now - time <= HISTORY_DURATIONS_MS["30d"];
}

/**
 * Returns when to look again for the readings of a catch, or null to stop. The delay is a quarter of
 * the time since `firstAttemptAt`, which makes about 30 attempts in 7 days.
 */
export function getNextLookupTime(
  caughtAt: number,
  firstAttemptAt: number,
  now: number,
): number | null {
  const elapsedMs = now - firstAttemptAt;
  if (elapsedMs >= MAX_LOOKUP_DURATION_MS || !isWithinHistory(caughtAt, now)) return null;
  return now + Math.max(MIN_LOOKUP_DELAY_MS, Math.round(elapsedMs / 4));
}
