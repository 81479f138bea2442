import { millisecondsInMinute } from "date-fns/constants";

import { evaluateRule } from "@/domain/alerts/evaluateRule";
import type { AlertEvent, AlertNotification } from "@/domain/alerts/event";
import { type AlertSettings, createRule } from "@/domain/alerts/rule";
import type { SeriesPoint } from "@/domain/readings/reading";

type ChangeSettings = Extract<AlertSettings, { kind: "change" }>;
type LevelSettings = Extract<AlertSettings, { kind: "level" }>;

export type Poll = { now: number; points: SeriesPoint[] };

/** 12:00 in Paris. */
const NOON = Date.parse("2026-06-15T10:00:00Z");

const COMMON_SETTINGS = {
  stationCode: "V271201001",
  enabled: true,
  direction: "both",
  quietStart: null,
  quietEnd: null,
  timeZone: "Europe/Paris",
} as const;

/** By default: a change of 0.2 m³/s in either direction, on the Ain at Pont-d'Ain. */
export function buildSettings(overrides: Partial<ChangeSettings> = {}): ChangeSettings {
  return { ...COMMON_SETTINGS, kind: "change", thresholdM3s: 0.2, ...overrides };
}

/** By default: a flow that crosses 100 m³/s in either direction. */
export function buildLevelSettings(overrides: Partial<LevelSettings> = {}): LevelSettings {
  return { ...COMMON_SETTINGS, kind: "level", quantity: "flow", levelValue: 100, ...overrides };
}

/** Returns the time `minutes` after noon in Paris. */
export function getTimeAt(minutes: number): number {
  return NOON + minutes * millisecondsInMinute;
}

/** Returns a poll `minutes` after noon that brings `values`, one minute apart, the last one new. */
export function buildPoll(minutes: number, ...values: number[]): Poll {
  const points = values.map((value, index) => ({
    time: getTimeAt(minutes - values.length + index + 1),
    value,
  }));
  return { now: getTimeAt(minutes), points };
}

/** Returns one poll per value, `stepMinutes` apart, from noon. */
export function buildPolls(values: number[], stepMinutes = 10): Poll[] {
  return values.map((value, index) => buildPoll(index * stepMinutes, value));
}

/** Evaluates a new rule at each of `polls`, with every push accepted. */
export function replayPolls(settings: AlertSettings, polls: Poll[]) {
  let rule = createRule("rule", "user", settings);
  const events: AlertEvent[] = [];
  const pushes: (AlertNotification & { sentAt: number })[] = [];
  for (const { now, points } of polls) {
    const evaluation = evaluateRule(rule, points, now);
    rule = evaluation.rule;
    events.push(...evaluation.events);
    if (evaluation.notification) pushes.push({ ...evaluation.notification, sentAt: now });
  }
  return { rule, events, pushes };
}
