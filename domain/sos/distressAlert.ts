import { millisecondsInHour } from "date-fns/constants";
import { number, object, type ObjectSchema, string } from "yup";

import type { MeasuredPosition } from "@/domain/geo/accuracy";
import { positionSchema } from "@/domain/geo/position";
import { recordIdSchema } from "@/domain/validation";

export const DISTRESS_LIFETIME_MS = 2 * millisecondsInHour;
export const MAX_DISTRESS_MESSAGE_LENGTH = 140;

export type DistressState = "active" | "resolved" | "expired";

export type DistressRequest = { id: string; position: MeasuredPosition; message: string };

type DistressSummary = {
  id: string;
  state: DistressState;
  createdAt: number;
  expiresAt: number;
  acknowledgedCount: number;
};

/** An alert as its sender follows it. */
export type SentDistressAlert = DistressSummary & {
  /** The users found within 5 km. */
  recipientsCount: number;
  /** The recipients whose push the vendor accepted. */
  notifiedCount: number;
  /** True while pushes are in flight, during which `notifiedCount` is provisional. */
  isNotifying: boolean;
};

/** An alert as a recipient reads it. `position` and `message` are null once it has ended. */
export type DistressAlertDetail = DistressSummary & {
  senderPseudonym: string;
  position: MeasuredPosition | null;
  message: string | null;
  isSender: boolean;
  hasAcknowledged: boolean;
};

export type ActiveDistressAlert = DistressAlertDetail & {
  state: "active";
  position: MeasuredPosition;
};

export const distressIdSchema = object({ id: recordIdSchema });

export const distressMessageSchema = object({
  message: string().trim().max(MAX_DISTRESS_MESSAGE_LENGTH).ensure(),
});

export const distressRequestSchema: ObjectSchema<DistressRequest> = distressMessageSchema.shape({
  id: recordIdSchema,
  position: positionSchema.shape({
    accuracyMetres: number().min(0).lessThan(Infinity).nullable().default(null),
  }),
});

/** Returns the state at `now` of an alert that was in `alert.state` when it was last read. */
export function getDistressState(
  alert: Pick<DistressSummary, "state" | "expiresAt">,
  now: number,
): DistressState {
  return alert.state === "active" && now >= alert.expiresAt ? "expired" : alert.state;
}

export function isAlertActive(
  alert: DistressAlertDetail,
  now: number,
): alert is ActiveDistressAlert {
  return getDistressState(alert, now) === "active" && alert.position !== null;
}
