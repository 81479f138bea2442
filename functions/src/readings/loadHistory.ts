import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";

import { HISTORY_DURATIONS_MS, type StationHistory } from "@/domain/readings/history";
import { getEarliestStartTime } from "@/functions/hubeau/limits";
import { logError } from "@/functions/log";
import { readHistory, writeHistory } from "@/functions/readings/historyStore";
import type { ServerServices } from "@/functions/services/ServerServices";

/** How far back the poll starts a new series: enough for a 24 h chart without a backfill. */
export const INITIAL_LOOKBACK_MS = 25 * millisecondsInHour;

/** A user is waiting for the response. */
const BACKFILL_TIMEOUT_MS = 8000;

/** The document exists once the station is backfilled. The poll keeps it complete afterwards. */
export function getBackfillRef(stationCode: string): DocumentReference {
  return getFirestore().collection("backfills").doc(stationCode);
}

async function backfillStation(
  { hubeau }: ServerServices,
  stationCode: string,
  now: number,
): Promise<void> {
  if ((await getBackfillRef(stationCode).get()).exists) return;
  const seriesList = await hubeau.fetchAllObservations(
    {
      stationCodes: [stationCode],
      quantity: null,
      startTime: Math.max(now - HISTORY_DURATIONS_MS["30d"], getEarliestStartTime(now)),
      // The last day is left to the poll, so that a chart never runs ahead of the latest reading.
      endTime: now - millisecondsInDay,
    },
    AbortSignal.timeout(BACKFILL_TIMEOUT_MS),
  );
  // An outage can look like an empty result, so the next request tries again.
  if (seriesList.length === 0) return;
  await writeHistory(seriesList);
  await getBackfillRef(stationCode).set({ time: now });
}

/**
 * Like `readHistory`, but first downloads the station's past month if the range may predate
 * polling. If that download fails, returns what is stored.
 */
export async function loadHistory(
  services: ServerServices,
  stationCode: string,
  startTime: number,
  endTime: number,
): Promise<StationHistory> {
  const now = services.clock.getTime();
  if (startTime < now - INITIAL_LOOKBACK_MS) {
    await backfillStation(services, stationCode, now).catch((error: unknown) =>
      logError("backfill-failed", error, { stationCode }),
    );
  }
  return readHistory(stationCode, startTime, endTime);
}
