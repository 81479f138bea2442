import { tz } from "@date-fns/tz";
import { millisecondsInHour } from "date-fns/constants";
import { subMonths } from "date-fns/subMonths";

/** Hub'Eau refuses a URL of more than 2,083 characters. */
export const MAX_CODES_PER_REQUEST = 100;

/** Covers a different time zone on Hub'Eau's side, and the duration of the request. */
const START_TIME_MARGIN_MS = 3 * millisecondsInHour;

/** Hub'Eau refuses a start more than one calendar month ago, which is 28 days in March. */
export function getEarliestStartTime(now: number): number {
  return subMonths(now, 1, { in: tz("UTC") }).getTime() + START_TIME_MARGIN_MS;
}
