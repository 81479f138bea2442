import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";

import type { Catch } from "@/domain/catches/catch";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

/** The schedule of the search for readings that the station has not published yet. */
export type ReadingLookup = { firstAttemptAt: number; nextAttemptAt: number };

export type CatchDocument = {
  userId: string;
  /** The log's revision at the last change of `record`. */
  revision: number;
  /** Null in a tombstone, which tells other phones of the deletion and refuses a delayed save. */
  record: Catch | null;
  lookup: ReadingLookup | null;
};

export type CatchCounters = { revision: number; catchCount: number };

export function getCatchesCollection(userId: string): CollectionReference<CatchDocument> {
  return getUserCollection(userId, "catches");
}

export function queryAllCatches(): Query<CatchDocument> {
  return getFirestore().collectionGroup("catches").withConverter(createConverter<CatchDocument>());
}

export function getCountersRef(userId: string): DocumentReference<CatchCounters> {
  return getUserCollection<CatchCounters>(userId, "counters").doc("catches");
}

/** Every transaction on a user's catches starts with this read, so revisions follow commit order. */
export async function readCounters(
  transaction: Transaction,
  userId: string,
): Promise<CatchCounters> {
  return (await transaction.get(getCountersRef(userId))).data() ?? { revision: 0, catchCount: 0 };
}
