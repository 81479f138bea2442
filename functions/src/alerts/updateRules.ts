import { chunk, isEqual, zip } from "es-toolkit";
import { getFirestore, Timestamp, type Transaction } from "firebase-admin/firestore";
import pMap from "p-map";

import type { AlertEvent } from "@/domain/alerts/event";
import {
  EVENT_RETENTION_MS,
  getEventsCollection,
  getRuleRef,
  type StoredRule,
} from "@/functions/alerts/store";

const RULES_PER_TRANSACTION = 200;
const TRANSACTION_CONCURRENCY = 4;

/** The new state of a rule, and the events to store with it. */
export type RuleUpdate = { rule: StoredRule; events: AlertEvent[] };

function writeUpdate(transaction: Transaction, { rule, events }: RuleUpdate): void {
  transaction.set(getRuleRef(rule.userId, rule.stationCode), rule);
  for (const event of events) {
    const expireAt = Timestamp.fromMillis(event.time + EVENT_RETENTION_MS);
    transaction.set(getEventsCollection(rule.userId).doc(event.id), { ...event, expireAt });
  }
}

/**
 * Applies `computeUpdate` to the current state of each job's rule, many rules per transaction, so
 * that a concurrent poll or edit is never overwritten. Returns the committed updates: a deleted
 * or unchanged rule has none.
 */
export async function updateRules<Job extends { rule: StoredRule }, Update extends RuleUpdate>(
  jobs: Job[],
  computeUpdate: (job: Job) => Update,
): Promise<Update[]> {
  async function updateChunk(transaction: Transaction, chunkJobs: Job[]): Promise<Update[]> {
    const ruleRefs = chunkJobs.map(({ rule }) => getRuleRef(rule.userId, rule.stationCode));
    const updates: Update[] = [];
    for (const [job, snapshot] of zip(chunkJobs, await transaction.getAll(...ruleRefs))) {
      const rule = snapshot.data();
      if (!rule) continue;
      const update = computeUpdate({ ...job, rule });
      if (isEqual(update.rule, rule)) continue;
      writeUpdate(transaction, update);
      updates.push(update);
    }
    return updates;
  }

  const updateChunks = await pMap(
    chunk(jobs, RULES_PER_TRANSACTION),
    (chunkJobs) =>
      getFirestore().runTransaction((transaction) => updateChunk(transaction, chunkJobs)),
    { concurrency: TRANSACTION_CONCURRENCY, stopOnError: false },
  );
  return updateChunks.flat();
}
