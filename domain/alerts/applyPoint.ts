import {
  getDelta,
  isPastRearmMargin,
  isSignificantMove,
  isWatchedMove,
} from "@/domain/alerts/condition";
import type { AlertEvent } from "@/domain/alerts/event";
import { type AlertRule, getWatchedQuantity } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";

type PointResult = { rule: AlertRule; event: AlertEvent | null };

/**
 * Moves the baseline to `point` without an event. The reference value follows in the unwatched
 * direction, so that a follow-up measures a new wave from its trough, not from the last peak.
 */
function moveBaseline(rule: AlertRule, { time, value }: SeriesPoint): AlertRule {
  const previousReference = rule.referenceValue ?? value;
  const referenceValue = {
    rise: Math.min(previousReference, value),
    fall: Math.max(previousReference, value),
    both: previousReference,
  }[rule.direction];
  return { ...rule, baselineFlow: value, baselineTime: time, isArmed: true, referenceValue };
}

function fireRule(rule: AlertRule, baseline: number, { time, value }: SeriesPoint): PointResult {
  return {
    rule: {
      ...rule,
      baselineFlow: value,
      baselineTime: time,
      isArmed: rule.kind !== "level" || isPastRearmMargin(rule, value),
      referenceValue: rule.referenceValue ?? baseline,
    },
    event: {
      id: `${rule.id}-${time}`,
      ruleId: rule.id,
      stationCode: rule.stationCode,
      time,
      quantity: getWatchedQuantity(rule),
      fromFlow: baseline,
      toFlow: value,
      delta: getDelta(baseline, value),
      delivered: false,
      holdReason: null,
    },
  };
}

/** Applies the alert formula to one reading. Applying a reading again changes nothing. */
export function applyPoint(rule: AlertRule, point: SeriesPoint): PointResult {
  const { baselineFlow: baseline, baselineTime } = rule;
  if (baseline === null) return { rule: moveBaseline(rule, point), event: null };
  if (baselineTime !== null && point.time <= baselineTime) return { rule, event: null };

  const isDisarmed = rule.kind === "level" && !rule.isArmed;
  if (isDisarmed && !isPastRearmMargin(rule, point.value)) return { rule, event: null };
  if (isWatchedMove(rule, baseline, point.value)) return fireRule(rule, baseline, point);
  if (isDisarmed || isSignificantMove(rule, baseline, point.value)) {
    return { rule: moveBaseline(rule, point), event: null };
  }
  return { rule, event: null };
}
