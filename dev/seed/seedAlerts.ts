import { millisecondsInDay } from "date-fns/constants";

import type { DevContext } from "@/dev/backend/DevContext";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { TestUser } from "@/dev/seed/users";
import { evaluateRule } from "@/domain/alerts/evaluateRule";
import type { AlertEvent } from "@/domain/alerts/event";
import { type AlertRule, type AlertSettings, getWatchedQuantity } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";
import { getRulesCollection } from "@/functions/alerts/store";
import { type RuleUpdate, updateRules } from "@/functions/alerts/updateRules";
import { readHistory } from "@/functions/readings/historyStore";

const SAMPLE_SETTINGS: AlertSettings[] = [
  {
    stationCode: STATION_CODES.ain,
    enabled: true,
    kind: "change",
    direction: "rise",
    thresholdM3s: 5,
    quietStart: "22:00",
    quietEnd: "06:00",
    timeZone: "Europe/Paris",
  },
  {
    stationCode: STATION_CODES.stale,
    enabled: true,
    kind: "level",
    direction: "rise",
    quantity: "flow",
    levelValue: 0.5,
    quietStart: null,
    quietEnd: null,
    timeZone: "Europe/Paris",
  },
];

/** Returns the state and the events of a rule that saw each of `points` as it was measured. */
function replayPoints(initialRule: AlertRule, points: SeriesPoint[]): RuleUpdate {
  let rule = initialRule;
  const events = new Map<string, AlertEvent>();
  for (const point of points) {
    const evaluation = evaluateRule(rule, [point], point.time);
    const pushedEvent = evaluation.notification?.event;
    rule = evaluation.rule;
    for (const event of evaluation.events) events.set(event.id, event);
    if (pushedEvent) events.set(pushedEvent.id, { ...pushedEvent, delivered: true });
  }
  // With no cooldown in progress, the first reading that a developer feeds gives a push.
  return { rule: { ...rule, lastSentAt: null, pendingAlert: null }, events: [...events.values()] };
}

/** Saves two rules, with the events that they would have given over the last day. */
export async function seedAlerts({ services }: DevContext, user: TestUser): Promise<void> {
  for (const settings of SAMPLE_SETTINGS) await user.call("saveAlertRule", settings);

  const now = services.clock.getTime();
  const { docs } = await getRulesCollection(user.id).get();
  for (const rule of docs.map((document) => document.data())) {
    const history = await readHistory(rule.stationCode, now - millisecondsInDay, now);
    await updateRules([{ rule }], () => replayPoints(rule, history[getWatchedQuantity(rule)]));
  }
}
