import { isEqual } from "es-toolkit";
import { getFirestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import {
  type CatchDocument,
  getCountersRef,
  queryAllCatches,
  readCounters,
} from "@/functions/catches/catchDocuments";
import { loadReadings } from "@/functions/catches/conditions";
import { logError } from "@/functions/log";
import type { ServerServices } from "@/functions/services/ServerServices";

const MAX_LOOKUP_COUNT = 2000;
const LOOKUP_CONCURRENCY = 8;

async function updateReadings(
  services: ServerServices,
  snapshot: QueryDocumentSnapshot<CatchDocument>,
): Promise<void> {
  const { userId, record, lookup: dueLookup, revision: previousRevision } = snapshot.data();
  if (!record || !dueLookup) return;
  const { readings, lookup } = await loadReadings(services, record, dueLookup.firstAttemptAt);
  const conditions = {
    ...record.conditions,
    // The history may have expired since the previous attempt.
    flowM3s: readings.flowM3s ?? record.conditions.flowM3s,
    heightM: readings.heightM ?? record.conditions.heightM,
    isAwaitingReading: readings.isAwaitingReading,
  };

  await getFirestore().runTransaction(async (transaction) => {
    const counters = await readCounters(transaction, userId);
    const currentRevision = (await transaction.get(snapshot.ref)).data()?.revision;
    if (currentRevision !== previousRevision) return;
    if (isEqual(conditions, record.conditions)) {
      transaction.update(snapshot.ref, { lookup });
      return;
    }
    const revision = counters.revision + 1;
    transaction.set(snapshot.ref, { userId, revision, record: { ...record, conditions }, lookup });
    transaction.update(getCountersRef(userId), { revision });
  });
}

/** Attaches readings that were published after their catch was saved. A failed lookup stays due. */
export async function attachLateReadings(services: ServerServices): Promise<void> {
  const { docs } = await queryAllCatches()
    .where("lookup.nextAttemptAt", "<=", services.clock.getTime())
    .limit(MAX_LOOKUP_COUNT)
    .get();
  await pMap(
    docs,
    (snapshot) =>
      updateReadings(services, snapshot).catch((error: unknown) =>
        logError("catch-lookup-failed", error),
      ),
    { concurrency: LOOKUP_CONCURRENCY },
  );
}
