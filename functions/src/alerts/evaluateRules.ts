import { millisecondsInMinute } from "date-fns/constants";
import { compact, isEqual, uniq } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";

import { getPremiumStatus } from "@/domain/account/account";
import { evaluateRule } from "@/domain/alerts/evaluateRule";
import { resetBaseline } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";
import type { Delivery } from "@/functions/alerts/sendDeliveries";
import type { StoredRule } from "@/functions/alerts/store";
import { type RuleUpdate, updateRules } from "@/functions/alerts/updateRules";
import { getUserRef, type User } from "@/functions/firestore/users";

/** Shorter than the poll interval, so that the next poll repeats the push of one that crashed. */
const DELIVERY_LEASE_MS = 5 * millisecondsInMinute;

type EvaluationJob = { rule: StoredRule; points: SeriesPoint[] };

async function loadUsers(userIds: string[]): Promise<Map<string, User | undefined>> {
  // Unlike `Firestore.getAll`, `Transaction.getAll` keeps the type of the documents.
  const snapshots = await getFirestore().runTransaction(
    (transaction) => transaction.getAll(...uniq(userIds).map(getUserRef)),
    { readOnly: true },
  );
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

function evaluateJob(
  { rule, points }: EvaluationJob,
  user: User | undefined,
  now: number,
): RuleUpdate & { delivery: Delivery | null } {
  if (!user || getPremiumStatus(user, now) !== "premium") {
    return { rule: resetBaseline(rule), events: [], delivery: null };
  }
  const { ruleBeforeDelivery, events, notification } = evaluateRule(rule, points, now);
  const isLeased = now < (rule.leaseExpiresAt ?? 0);
  if (!notification || isLeased) return { rule: ruleBeforeDelivery, events, delivery: null };
  return {
    rule: { ...ruleBeforeDelivery, leaseExpiresAt: now + DELIVERY_LEASE_MS },
    events,
    delivery: { rule, user, notification },
  };
}

/**
 * Stores the new state and the events of each job's rule, and returns the pushes to send.
 * A rule that its points leave unchanged costs no further read and no write.
 */
export async function evaluateRules(jobs: EvaluationJob[], now: number): Promise<Delivery[]> {
  const changedJobs = jobs.filter(
    ({ rule, points }) => !isEqual(evaluateRule(rule, points, now).rule, rule),
  );
  if (changedJobs.length === 0) return [];

  const users = await loadUsers(changedJobs.map(({ rule }) => rule.userId));
  const updates = await updateRules(changedJobs, (job) =>
    evaluateJob(job, users.get(job.rule.userId), now),
  );
  return compact(updates.map(({ delivery }) => delivery));
}
