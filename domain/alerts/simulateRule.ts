import { millisecondsInMinute } from "date-fns/constants";
import { groupBy, range } from "es-toolkit";

import { evaluateRule } from "@/domain/alerts/evaluateRule";
import type { AlertNotification } from "@/domain/alerts/event";
import { type AlertSettings, createRule } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";

const POLL_INTERVAL_MS = 10 * millisecondsInMinute;

/** Returns the index, counted from the epoch, of the first poll at or after `time`. */
function getPollIndex(time: number): number {
  return Math.ceil(time / POLL_INTERVAL_MS);
}

/**
 * Returns the pushes that an enabled rule with `settings` would have sent for `points`, sorted
 * oldest first, with a poll every 10 minutes up to `endTime`.
 */
export function simulateRule(
  settings: AlertSettings,
  points: SeriesPoint[],
  endTime: number,
): AlertNotification[] {
  const startTime = points[0]?.time ?? endTime;
  const pointsByPollIndex = groupBy(points, (point) => getPollIndex(point.time));
  const notifications: AlertNotification[] = [];
  let rule = createRule("simulation", "simulation", { ...settings, enabled: true });
  for (const pollIndex of range(getPollIndex(startTime), getPollIndex(endTime) + 1)) {
    const polledPoints = pointsByPollIndex[pollIndex] ?? [];
    const evaluation = evaluateRule(rule, polledPoints, pollIndex * POLL_INTERVAL_MS);
    rule = evaluation.rule;
    if (evaluation.notification) notifications.push(evaluation.notification);
  }
  return notifications;
}
