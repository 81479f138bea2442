import { tz } from "@date-fns/tz";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { subMonths } from "date-fns/subMonths";

/** Hub'Eau refuses a URL of more than 2,083 characters. */
export const MAX_CODES_PER_REQUEST = 100;

export const MAX_CONCURRENT_REQUESTS = 6;

/** Bounds all the requests of one scheduled run, which then has time to store what it received. */
export const DOWNLOAD_TIMEOUT_MS = 5 * millisecondsInMinute;

/** Covers a different time zone on Hub'Eau's side, and the duration of the request. */
const START_TIME_MARGIN_MS = 3 * millisecondsInHour;

/** Hub'Eau refuses a start more than one calendar month ago, which is 28 days in March. */
export function getEarliestStartTime(now: number): number {
  const monthAgoTimes = [now, now + START_TIME_MARGIN_MS].map((time) =>
    subMonths(time, 1, { in: tz("UTC") }).getTime(),
  );
  // At the end of a month, "one month ago" can jump by days in either direction at midnight.
  return Math.max(...monthAgoTimes) + START_TIME_MARGIN_MS;
}
