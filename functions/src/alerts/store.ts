import { millisecondsInDay } from "date-fns/constants";
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Timestamp,
} from "firebase-admin/firestore";

import type { AlertEvent } from "@/domain/alerts/event";
import type { AlertRule } from "@/domain/alerts/rule";
import { ALERT_RULES_COLLECTION_NAME } from "@/functions/favourites/store";
import { createConverter } from "@/functions/firestore/converter";
import { getUserCollection } from "@/functions/firestore/users";

export const EVENT_RETENTION_MS = 30 * millisecondsInDay;

/** Bounds memory: a document snapshot is several times larger than its data. */
const RULE_PAGE_SIZE = 10_000;

export type StoredRule = AlertRule & {
  /** Until this time one poll is sending the rule's push, and an overlapping poll must not. */
  leaseExpiresAt?: number | null;
};

type StoredEvent = AlertEvent & { expireAt: Timestamp };

export function getRulesCollection(userId: string): CollectionReference<StoredRule> {
  return getUserCollection<StoredRule>(userId, ALERT_RULES_COLLECTION_NAME);
}

export function getRuleRef(userId: string, stationCode: string): DocumentReference<StoredRule> {
  return getRulesCollection(userId).doc(stationCode);
}

export function getEventsCollection(userId: string): CollectionReference<StoredEvent> {
  return getUserCollection<StoredEvent>(userId, "alertEvents");
}

/** Returns the enabled rules of all users. */
export async function loadEnabledRules(): Promise<StoredRule[]> {
  const query = getFirestore()
    .collectionGroup(ALERT_RULES_COLLECTION_NAME)
    .withConverter(createConverter<StoredRule>())
    .where("enabled", "==", true)
    .limit(RULE_PAGE_SIZE);
  let page = await query.get();
  const rules = page.docs.map((document) => document.data());
  while (page.size === RULE_PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).get();
    rules.push(...page.docs.map((document) => document.data()));
  }
  return rules;
}
