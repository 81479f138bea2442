import { millisecondsInMinute } from "date-fns/constants";
import { median } from "es-toolkit";

import { ApiError } from "@/domain/api/ApiError";
import type { LatestReadings } from "@/domain/readings/reading";
import { logError, logInfo } from "@/functions/log";

/** Beyond this, half of the stations are stale in the app. The usual median is about 35 min. */
const MAX_MEDIAN_AGE_MINUTES = 120;

export type PollSummary = {
  batchCount: number;
  failedBatchCount: number;
  /** Batches with more than one page of rows. The next poll continues them. */
  backlogBatchCount: number;
  rowCount: number;
  rejectedRowCount: number;
  newPointCount: number;
  /** Of the newest reading of each station. Null if no station has one. */
  medianAgeMinutes: number | null;
};

export function getMedianAgeMinutes(latestReadings: LatestReadings, now: number): number | null {
  const times = Object.values(latestReadings).map(({ flow, height }) =>
    Math.max(flow?.time ?? 0, height?.time ?? 0),
  );
  return times.length === 0 ? null : Math.round((now - median(times)) / millisecondsInMinute);
}

/** Also logs `feed-frozen`: an outage often consists of successful responses with no new rows. */
export function logPollSummary(summary: PollSummary): void {
  logInfo("poll-finished", summary);
  const { medianAgeMinutes } = summary;
  if (medianAgeMinutes === null || medianAgeMinutes > MAX_MEDIAN_AGE_MINUTES) {
    const message = `Most stations have no reading from the last ${MAX_MEDIAN_AGE_MINUTES} minutes`;
    logError("feed-frozen", new ApiError("service-unavailable", message), { medianAgeMinutes });
  }
}
