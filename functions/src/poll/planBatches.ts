import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { groupBy, orderBy, sortBy } from "es-toolkit";

import type { StationHistory } from "@/domain/readings/history";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { MAX_CODES_PER_REQUEST } from "@/functions/hubeau/limits";
import type { ObservationQuery } from "@/functions/hubeau/observations";
import { INITIAL_LOOKBACK_MS } from "@/functions/readings/loadHistory";

/** Within Hub'Eau's limit of one calendar month, in every month. */
const MAX_LOOKBACK_MS = 27 * millisecondsInDay;

/**
 * A request has one start time, so a lagging station makes the others in it repeat their rows.
 * This bounds the repeated time, summed over the stations of a request.
 */
const MAX_REPEATED_MS = 12 * millisecondsInHour;

/** Beyond this lag between its flow and its height, a station is requested once per quantity. */
const MAX_QUANTITY_LAG_MS = 3 * millisecondsInHour;

/** How far ahead of our clock a reading may be dated. */
const MAX_CLOCK_SKEW_MS = 15 * millisecondsInMinute;

/** Where the download of a station resumes. A null `quantity` stands for both. */
type Cursor = { stationCode: string; quantity: Quantity | null; startTime: number };

function getStartTime(points: SeriesPoint[] | undefined, now: number): number {
  return Math.max(points?.at(-1)?.time ?? now - INITIAL_LOOKBACK_MS, now - MAX_LOOKBACK_MS);
}

/** Flow and height share a request where they can, so that they share a history write. */
function listCursors(
  stationCode: string,
  history: StationHistory | undefined,
  now: number,
): Cursor[] {
  const flowStartTime = getStartTime(history?.flow, now);
  const heightStartTime = getStartTime(history?.height, now);
  if (Math.abs(flowStartTime - heightStartTime) <= MAX_QUANTITY_LAG_MS) {
    return [{ stationCode, quantity: null, startTime: Math.min(flowStartTime, heightStartTime) }];
  }
  return [
    { stationCode, quantity: "flow", startTime: flowStartTime },
    { stationCode, quantity: "height", startTime: heightStartTime },
  ];
}

function splitIntoBatches(cursors: Cursor[], endTime: number): ObservationQuery[] {
  const batches: ObservationQuery[] = [];
  let repeatedMs = 0;
  for (const { stationCode, quantity, startTime } of sortBy(cursors, ["startTime"])) {
    const batch = batches.at(-1);
    repeatedMs += startTime - (batch?.startTime ?? startTime);
    if (
      batch &&
      batch.stationCodes.length < MAX_CODES_PER_REQUEST &&
      repeatedMs <= MAX_REPEATED_MS
    ) {
      batch.stationCodes.push(stationCode);
    } else {
      batches.push({ stationCodes: [stationCode], quantity, startTime, endTime });
      repeatedMs = 0;
    }
  }
  return batches;
}

/**
 * Returns the requests of one poll, which resume each series at its newest stored point. The most
 * current come first: they can fire alerts, and a slow Hub'Eau may not leave time for all.
 */
export function planBatches(
  stations: Station[],
  recentHistories: Record<string, StationHistory>,
  now: number,
): ObservationQuery[] {
  const cursors = stations
    .filter(({ code, active }) => active || code in recentHistories)
    .flatMap(({ code }) => listCursors(code, recentHistories[code], now));
  const batches = Object.values(groupBy(cursors, ({ quantity }) => quantity ?? "both")).flatMap(
    (quantityCursors) => splitIntoBatches(quantityCursors, now + MAX_CLOCK_SKEW_MS),
  );
  return orderBy(batches, ["startTime"], ["desc"]);
}
