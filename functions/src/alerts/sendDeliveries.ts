import { keyBy } from "es-toolkit";
import pMap from "p-map";

import { markDelivered } from "@/domain/alerts/evaluateRule";
import type { AlertNotification } from "@/domain/alerts/event";
import { buildAlertPayload } from "@/functions/alerts/pushPayload";
import type { StoredRule } from "@/functions/alerts/store";
import { type RuleUpdate, updateRules } from "@/functions/alerts/updateRules";
import type { User } from "@/functions/firestore/users";
import { logInfo } from "@/functions/log";
import { sendPush } from "@/functions/notifications/sendPush";
import type { ServerServices } from "@/functions/services/ServerServices";
import { readStations } from "@/functions/stations/catalogue";

const PUSH_CONCURRENCY = 200;

export type Delivery = { rule: StoredRule; user: User; notification: AlertNotification };

/** `sentAt` is null if the vendor did not accept the push. */
type DeliveryResult = Delivery & { sentAt: number | null };

function applyResult({ rule, user, notification, sentAt }: DeliveryResult): RuleUpdate {
  const releasedRule = { ...rule, leaseExpiresAt: null };
  const { event } = notification;
  if (sentAt !== null) {
    return {
      rule: markDelivered(releasedRule, notification, sentAt),
      events: [{ ...event, delivered: true }],
    };
  }
  if (!user.pushToken) {
    return {
      rule: { ...releasedRule, pendingAlert: null },
      events: [{ ...event, holdReason: "no-device" }],
    };
  }
  return { rule: releasedRule, events: [{ ...event, holdReason: "send-failed" }] };
}

/** Sends the pushes concurrently and records each result. A failed push stays pending. */
export async function sendDeliveries(
  { clock, push }: ServerServices,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const stations = keyBy(await readStations(), ({ code }) => code);

  async function sendDelivery(delivery: Delivery): Promise<DeliveryResult> {
    const { rule, user, notification } = delivery;
    const station = stations[rule.stationCode];
    if (!station) return { ...delivery, sentAt: null };
    const payload = buildAlertPayload(notification, rule, station, user, clock.getTime());
    const isAccepted = await sendPush(push, user, payload);
    return { ...delivery, sentAt: isAccepted ? clock.getTime() : null };
  }

  const results = await pMap(deliveries, sendDelivery, { concurrency: PUSH_CONCURRENCY });
  await updateRules(results, applyResult);
  const sentCount = results.filter(({ sentAt }) => sentAt !== null).length;
  logInfo("alerts-delivered", { sentCount, unsentCount: results.length - sentCount });
}
