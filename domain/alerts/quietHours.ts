import { memoize } from "es-toolkit";

import type { QuietHours } from "@/domain/alerts/rule";

export const DEFAULT_TIME_ZONE = "Europe/Paris";

// Constructing a formatter costs far more than using one, above all on Hermes.
const getTimeFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
);

/** Returns `time` as "HH:mm" in `timeZone`. Throws a RangeError if `timeZone` is unknown. */
export function formatTimeOfDay(time: number, timeZone: string): string {
  return getTimeFormatter(timeZone).format(time);
}

/** `quietStart` is inclusive and `quietEnd` exclusive. The interval may cross midnight. */
export function isInQuietHours(
  { quietStart, quietEnd, timeZone = DEFAULT_TIME_ZONE }: Partial<QuietHours>,
  time: number,
): boolean {
  if (!quietStart || !quietEnd) return false;
  const timeOfDay = formatTimeOfDay(time, timeZone);
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}
