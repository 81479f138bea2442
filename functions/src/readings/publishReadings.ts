import { mapValues } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";

import type { LatestReadings } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { getLatestPoint, selectRecentPoints } from "@/functions/readings/recentPoints";
import type { Series } from "@/functions/readings/series";
import { encodeSnapshot, getSnapshotRef, readSnapshot } from "@/functions/snapshots/snapshotStore";

/**
 * Merges `seriesList` into the snapshots and returns the latest readings. The transaction keeps a
 * slow poll from replacing the newer readings of an overlapping one.
 */
export function publishReadings(
  stations: Station[],
  seriesList: Series[],
): Promise<LatestReadings> {
  return getFirestore().runTransaction(async (transaction) => {
    const histories = (await readSnapshot("recentHistories", transaction)) ?? {};
    for (const { stationCode, quantity, points } of seriesList) {
      const history = (histories[stationCode] ??= { flow: [], height: [] });
      history[quantity] = selectRecentPoints([...history[quantity], ...points]);
    }
    const reportingStations = stations.filter(({ code }) => code in histories);
    // In the catalogue's order, neighbouring stations are adjacent and the JSON compresses better.
    const latestReadings = Object.fromEntries(
      reportingStations.map(({ code }) => [code, mapValues(histories[code] ?? {}, getLatestPoint)]),
    );

    transaction.set(getSnapshotRef("recentHistories"), encodeSnapshot(histories));
    transaction.set(getSnapshotRef("reportingStations"), encodeSnapshot(reportingStations));
    transaction.set(getSnapshotRef("latestReadings"), encodeSnapshot(latestReadings));
    return latestReadings;
  });
}
