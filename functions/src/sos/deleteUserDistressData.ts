import { FieldValue } from "firebase-admin/firestore";

import { getDistressState } from "@/domain/sos/distressAlert";
import { getPresenceRef } from "@/functions/presence/presenceStore";
import type { ServerServices } from "@/functions/services/ServerServices";
import { pushCancellation } from "@/functions/sos/distressPushes";
import { queryReceivedAlerts, querySentAlerts } from "@/functions/sos/distressStore";

async function deleteSentAlerts({ clock, push }: ServerServices, userId: string): Promise<void> {
  const snapshot = await querySentAlerts(userId).get();
  for (const document of snapshot.docs) {
    const alert = document.data();
    await document.ref.delete();
    if (getDistressState(alert, clock.getTime()) === "active") await pushCancellation(push, alert);
  }
}

async function removeFromReceivedAlerts(userId: string): Promise<void> {
  const snapshot = await queryReceivedAlerts(userId).get();
  const removal = FieldValue.arrayRemove(userId);
  await Promise.all(
    snapshot.docs.map((document) =>
      document.ref.update({ recipientIds: removal, notifiedIds: removal, helperIds: removal }),
    ),
  );
}

/** Removes `userId` as sender, recipient and helper, and cancels their active alert. Idempotent. */
export async function deleteUserDistressData(
  services: ServerServices,
  userId: string,
): Promise<void> {
  // The presence goes first, so that no later alert selects the user as a recipient.
  await getPresenceRef(userId).delete();
  await deleteSentAlerts(services, userId);
  await removeFromReceivedAlerts(userId);
}
