import {
  getPrimaryQuantity,
  isReadingStale,
  type LatestPoint,
  type LatestReading,
  type Quantity,
} from "@/domain/readings/reading";
import { getTrend, type Trend } from "@/domain/readings/trend";

export type ReadingSummary = {
  quantity: Quantity;
  point: LatestPoint;
  isStale: boolean;
  trend: Trend | null;
};

/** Returns what a row or a card shows for a station, or null if it has never reported. */
export function summariseReading(reading: LatestReading, now: number): ReadingSummary | null {
  const quantity = getPrimaryQuantity(reading);
  const point = reading[quantity];
  if (!point) return null;
  return {
    quantity,
    point,
    isStale: isReadingStale(point.time, now),
    trend: getTrend(point, quantity, now),
  };
}
