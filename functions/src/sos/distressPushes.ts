import { compact } from "es-toolkit";

import type { Language } from "@/domain/language";
import type { PushPayload } from "@/domain/notifications/push";
import { getUserRef } from "@/functions/firestore/users";
import { sendPush } from "@/functions/notifications/sendPush";
import type { Push } from "@/functions/services/ServerServices";
import type { DistressAlert } from "@/functions/sos/distressStore";

type PushTexts = Record<Language, Pick<PushPayload, "title" | "body">>;

/** Sends all pushes in parallel. Returns the members of `userIds` whose push was accepted. */
async function pushToUsers(
  push: Push,
  alert: DistressAlert,
  userIds: string[],
  texts: PushTexts,
): Promise<string[]> {
  async function pushToUser(userId: string): Promise<string | null> {
    const user = (await getUserRef(userId).get()).data();
    if (!user) return null;
    const isAccepted = await sendPush(push, user, {
      ...texts[user.language],
      channel: "distress",
      target: { type: "distress", alertId: alert.id },
      collapseKey: `distress-${alert.id}`,
      expiresAt: alert.expiresAt,
    });
    return isAccepted ? userId : null;
  }
  return compact(await Promise.all(userIds.map(pushToUser)));
}

/** Returns the members of `userIds` whose push was accepted. */
export function pushDistressAlert(
  push: Push,
  alert: DistressAlert,
  userIds: string[],
): Promise<string[]> {
  return pushToUsers(push, alert, userIds, {
    fr: {
      title: `SOS\u00a0: ${alert.senderPseudonym} a besoin d'aide`,
      body: alert.message ?? "À moins de 5 km de vous. Touchez pour voir sa position.",
    },
    en: {
      title: `SOS: ${alert.senderPseudonym} needs help`,
      body: alert.message ?? "Within 5 km of you. Tap to see their position.",
    },
  });
}

export async function pushCancellation(push: Push, alert: DistressAlert): Promise<void> {
  await pushToUsers(push, alert, alert.recipientIds, {
    fr: { title: "Alerte annulée", body: `${alert.senderPseudonym} a annulé sa demande d'aide.` },
    en: {
      title: "Alert cancelled",
      body: `${alert.senderPseudonym} has cancelled their request for help.`,
    },
  });
}
