import { isReadingStale, type LatestPoint, type Quantity } from "@/domain/readings/reading";

export type Trend = "rising" | "falling" | "steady";

const MIN_FLOW_CHANGE_RATIO = 0.02;
const MIN_FLOW_CHANGE_M3S = 0.005;
const MIN_HEIGHT_CHANGE_M = 0.01;

/**
 * Returns the direction of the last hour, or null if `point` is stale or the change is unknown.
 * A change under 2% of the flow, 5 l/s or 1 cm is within a gauge's noise and counts as steady.
 */
export function getTrend(point: LatestPoint, quantity: Quantity, now: number): Trend | null {
  if (point.hourChange === null || isReadingStale(point.time, now)) return null;
  const minChange =
    quantity === "flow"
      ? Math.max(Math.abs(point.value) * MIN_FLOW_CHANGE_RATIO, MIN_FLOW_CHANGE_M3S)
      : MIN_HEIGHT_CHANGE_M;
  if (Math.abs(point.hourChange) < minChange) return "steady";
  return point.hourChange > 0 ? "rising" : "falling";
}
