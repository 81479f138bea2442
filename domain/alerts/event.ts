import type { Quantity } from "@/domain/readings/reading";

/** Why an event was not pushed at once. "grouped": a later event of its batch took the push. */
export type HoldReason = "cooldown" | "quiet-hours" | "grouped" | "no-device" | "send-failed";

export type AlertEvent = {
  /** Derived from `ruleId` and `time`, so that a repeated evaluation gives the same ID. */
  id: string;
  ruleId: string;
  stationCode: string;
  /** The time of the reading that fired the rule. */
  time: number;
  /** `fromFlow`, `toFlow` and `delta` are in m³/s for flow and in m for height. */
  quantity: Quantity;
  fromFlow: number;
  toFlow: number;
  delta: number;
  /** True once the vendor has accepted a push for this event, a follow-up included. */
  delivered: boolean;
  holdReason: HoldReason | null;
};

/** The content of one push. A follow-up reports a newer reading than its `event`. */
export type AlertNotification = {
  event: AlertEvent;
  fromValue: number;
  toValue: number;
  /** The time at which `toValue` was measured. */
  time: number;
};
