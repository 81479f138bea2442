import { getFirestore } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import {
  distressIdSchema,
  getDistressState,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { pushCancellation } from "@/functions/sos/distressPushes";
import {
  type DistressAlert,
  getDistressRef,
  requireReadableAlert,
} from "@/functions/sos/distressStore";
import { convertToSentAlert } from "@/functions/sos/distressViews";

/** Resolves the caller's alert. Needs no subscription, and changes nothing if it has ended. */
export async function cancelDistressAlert(
  context: UserContext,
  input: unknown,
): Promise<SentDistressAlert> {
  const { id } = parseInput(distressIdSchema, input);
  const { services, user, now } = context;

  const { alert, wasActive } = await getFirestore().runTransaction(async (transaction) => {
    const storedAlert = requireReadableAlert(context, await transaction.get(getDistressRef(id)));
    if (storedAlert.senderId !== user.id) {
      throw new ApiError("not-found", `The caller is not the sender of distress alert ${id}`);
    }
    if (getDistressState(storedAlert, now) !== "active") {
      return { alert: storedAlert, wasActive: false };
    }
    const resolvedAlert: DistressAlert = {
      ...storedAlert,
      state: "resolved",
      position: null,
      message: null,
    };
    transaction.set(getDistressRef(id), resolvedAlert);
    return { alert: resolvedAlert, wasActive: true };
  });

  if (wasActive) await pushCancellation(services.push, alert);
  return convertToSentAlert(alert, now);
}
