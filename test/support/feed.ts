import { millisecondsInMinute } from "date-fns/constants";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { SeriesPoint } from "@/domain/readings/reading";
import { readHistory } from "@/functions/readings/historyStore";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { START_TIME } from "@/test/support/testServer";

/** Returns a point `offsetMinutes` after the test server's start time. */
export function buildPoint(offsetMinutes: number, value: number): SeriesPoint {
  return { time: START_TIME + offsetMinutes * millisecondsInMinute, value };
}

export async function readLatestReading(stationCode = STATION_CODES.ain) {
  return (await readSnapshot("latestReadings"))?.[stationCode];
}

export async function readStoredFlow(stationCode = STATION_CODES.ain) {
  return (await readHistory(stationCode, 0, Infinity)).flow;
}

/** Makes the next download deadline expire almost at once. */
export function shortenNextTimeout(): void {
  const createSignal = AbortSignal.timeout.bind(AbortSignal);
  jest.spyOn(AbortSignal, "timeout").mockImplementationOnce(() => createSignal(300));
}
