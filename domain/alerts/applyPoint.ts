import {
  getDelta,
  isPastRearmMargin,
  isSignificantChange,
  isWatchedChange,
} from "@/domain/alerts/condition";
import type { AlertEvent } from "@/domain/alerts/event";
import { type AlertRule, getWatchedQuantity } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";

type PointResult = { rule: AlertRule; event: AlertEvent | null };

function setBaseline(rule: AlertRule, { time, value }: SeriesPoint): PointResult {
  return { rule: { ...rule, baselineFlow: value, baselineTime: time, isArmed: true }, event: null };
}

/** Once the river has receded, a new wave is measured from its trough, not from the last peak. */
function getReferenceValue(rule: AlertRule, baseline: number): number {
  const reference = rule.referenceValue ?? baseline;
  const hasReversed =
    isSignificantChange(rule, reference, baseline) && !isWatchedChange(rule, reference, baseline);
  return hasReversed ? baseline : reference;
}

function fireRule(rule: AlertRule, baseline: number, { time, value }: SeriesPoint): PointResult {
  return {
    rule: {
      ...rule,
      baselineFlow: value,
      baselineTime: time,
      isArmed: rule.kind !== "level" || isPastRearmMargin(rule, value),
      referenceValue: getReferenceValue(rule, baseline),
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
  const { baselineFlow: baseline = null, baselineTime = null, isArmed = true } = rule;
  if (baseline === null) return setBaseline({ ...rule, referenceValue: point.value }, point);
  if (baselineTime !== null && point.time <= baselineTime) return { rule, event: null };

  const isDisarmed = rule.kind === "level" && !isArmed;
  if (isDisarmed && !isPastRearmMargin(rule, point.value)) return { rule, event: null };
  if (isWatchedChange(rule, baseline, point.value)) return fireRule(rule, baseline, point);
  if (isDisarmed || isSignificantChange(rule, baseline, point.value)) {
    return setBaseline(rule, point);
  }
  return { rule, event: null };
}
