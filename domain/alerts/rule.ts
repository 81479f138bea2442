import type { AlertEvent } from "@/domain/alerts/event";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";

export const ALERT_DIRECTIONS = ["rise", "fall", "both"] as const;

export type AlertDirection = (typeof ALERT_DIRECTIONS)[number];

type ChangeCondition = { kind: "change"; direction: AlertDirection; thresholdM3s: number };

export type LevelCondition = {
  kind: "level";
  direction: AlertDirection;
  quantity: Quantity;
  levelValue: number;
};

export type AlertCondition = ChangeCondition | LevelCondition;

export type QuietHours = {
  /** "HH:mm" in `timeZone`. Both ends are null if the rule has no quiet hours. */
  quietStart: string | null;
  quietEnd: string | null;
  /** An IANA name, such as "Europe/Paris". */
  timeZone: string;
};

/** The part of a rule that its owner chooses. */
export type AlertSettings = AlertCondition & QuietHours & { stationCode: string; enabled: boolean };

/** An event whose push is outstanding, and the newest reading since that event. */
export type PendingAlert = { event: AlertEvent; latestPoint: SeriesPoint };

/** The part of a rule that only the server writes. Values are in m for a rule on height. */
type TriggerState = {
  baselineFlow?: number | null;
  baselineTime?: number | null;
  /** False from an event of a level rule until the river has moved back by the re-arm margin. */
  isArmed?: boolean;
  /** The last value pushed to the user, or a later baseline in the unwatched direction. */
  referenceValue?: number | null;
  pendingAlert?: PendingAlert | null;
};

export type AlertRule = AlertSettings &
  TriggerState & { id: string; userId: string; lastSentAt?: number | null };

const INITIAL_TRIGGER_STATE: TriggerState = {
  baselineFlow: null,
  baselineTime: null,
  isArmed: true,
  referenceValue: null,
  pendingAlert: null,
};

export function createRule(id: string, userId: string, settings: AlertSettings): AlertRule {
  return { ...settings, ...INITIAL_TRIGGER_STATE, id, userId, lastSentAt: null };
}

/** Returns `rule` waiting for a new baseline. A running cooldown continues. */
export function resetBaseline(rule: AlertRule): AlertRule {
  return { ...rule, ...INITIAL_TRIGGER_STATE };
}

export function getWatchedQuantity(
  condition: { kind: "change" } | { kind: "level"; quantity: Quantity },
): Quantity {
  return condition.kind === "level" ? condition.quantity : "flow";
}
