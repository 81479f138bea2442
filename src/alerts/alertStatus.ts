import { type AlertSettings, getWatchedQuantity } from "@/domain/alerts/rule";
import { isReadingStale, type LatestReading } from "@/domain/readings/reading";

export type AlertStatus = "off" | "paused" | "blocked" | "waiting" | "on";

type StatusContext = {
  reading: LatestReading;
  isLapsed: boolean;
  areNotificationsOff: boolean;
  now: number;
};

/** Returns "on" only if a change of the river would reach the user; otherwise, why it would not. */
export function getAlertStatus(
  settings: AlertSettings,
  { reading, isLapsed, areNotificationsOff, now }: StatusContext,
): AlertStatus {
  if (!settings.enabled) return "off";
  if (isLapsed) return "paused";
  if (areNotificationsOff) return "blocked";
  const point = reading[getWatchedQuantity(settings)];
  return !point || isReadingStale(point.time, now) ? "waiting" : "on";
}
