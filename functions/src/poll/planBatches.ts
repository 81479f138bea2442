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

/** A request has one start time, so a lagging series makes the others in it repeat their rows. */
const MAX_START_SPREAD_MS = 3 * millisecondsInHour;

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
  if (Math.abs(flowStartTime - heightStartTime) <= MAX_START_SPREAD_MS) {
    return [{ stationCode, quantity: null, startTime: Math.min(flowStartTime, heightStartTime) }];
  }
  return [
    { stationCode, quantity: "flow", startTime: flowStartTime },
    { stationCode, quantity: "height", startTime: heightStartTime },
  ];
}

function canJoinBatch(batch: ObservationQuery, startTime: number): boolean {
  return (
    batch.stationCodes.length < MAX_CODES_PER_REQUEST &&
    startTime - batch.startTime <= MAX_START_SPREAD_MS
  );
}

function splitIntoBatches(cursors: Cursor[], endTime: number): ObservationQuery[] {
  const batches: ObservationQuery[] = [];
  for (const { stationCode, quantity, startTime } of sortBy(cursors, ["startTime"])) {
    const batch = batches.at(-1);
    if (batch && canJoinBatch(batch, startTime)) {
      batch.stationCodes.push(stationCode);
    } else {
      batches.push({ stationCodes: [stationCode], quantity, startTime, endTime });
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
