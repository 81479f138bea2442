import type { AlertCondition, AlertDirection, LevelCondition } from "@/domain/alerts/rule";

const FLOW_REARM_PERCENT = 5;
const HEIGHT_REARM_MM = 50;

/** Converts m³/s to whole l/s, or m to whole mm. In floating point, 1.4 − 1.2 is below 0.2. */
function convertToThousandths(value: number): number {
  return Math.round(value * 1000);
}

/** Returns `toValue − fromValue`, exact to 1 l/s or 1 mm. */
export function getDelta(fromValue: number, toValue: number): number {
  return (convertToThousandths(toValue) - convertToThousandths(fromValue)) / 1000;
}

function isWatchedDirection(direction: AlertDirection, delta: number): boolean {
  return direction === "both" || direction === (delta > 0 ? "rise" : "fall");
}

/**
 * Returns true if the change meets the threshold or crosses the level, in either direction.
 * A value equal to the level counts as above it.
 */
export function isSignificantChange(
  condition: AlertCondition,
  fromValue: number,
  toValue: number,
): boolean {
  if (condition.kind === "level") {
    const wasAbove = getDelta(condition.levelValue, fromValue) >= 0;
    const isAbove = getDelta(condition.levelValue, toValue) >= 0;
    return wasAbove !== isAbove;
  }
  const distance = Math.abs(getDelta(fromValue, toValue));
  return convertToThousandths(distance) >= convertToThousandths(condition.thresholdM3s);
}

/** Returns true if the change is significant and in the direction that `condition` watches. */
export function isWatchedChange(
  condition: AlertCondition,
  fromValue: number,
  toValue: number,
): boolean {
  return (
    isSignificantChange(condition, fromValue, toValue) &&
    isWatchedDirection(condition.direction, toValue - fromValue)
  );
}

/** Returns true if `value` is 5% (flow) or 5 cm (height) short of a watched crossing. */
export function isPastRearmMargin(condition: LevelCondition, value: number): boolean {
  const level = convertToThousandths(condition.levelValue);
  const margin =
    condition.quantity === "flow" ? (level * FLOW_REARM_PERCENT) / 100 : HEIGHT_REARM_MM;
  const deltaToLevel = level - convertToThousandths(value);
  return Math.abs(deltaToLevel) >= margin && isWatchedDirection(condition.direction, deltaToLevel);
}
