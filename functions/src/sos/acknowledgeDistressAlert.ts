import { union } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";

import { ApiError } from "@/domain/api/ApiError";
import {
  type DistressAlertDetail,
  distressIdSchema,
  getDistressState,
} from "@/domain/sos/distressAlert";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { getDistressRef, requireReadableAlert } from "@/functions/sos/distressStore";
import { convertToAlertDetail } from "@/functions/sos/distressViews";

/** Records that the caller, a recipient, is coming. Each recipient counts once. */
export async function acknowledgeDistressAlert(
  context: UserContext,
  input: unknown,
): Promise<DistressAlertDetail> {
  const { id } = parseInput(distressIdSchema, input);

  return getFirestore().runTransaction(async (transaction) => {
    const alert = requireReadableAlert(context, await transaction.get(getDistressRef(id)));
    if (!alert.recipientIds.includes(context.user.id)) {
      throw new ApiError("not-found", `The caller is not a recipient of distress alert ${id}`);
    }
    const state = getDistressState(alert, context.now);
    if (state !== "active") throw new ApiError("alert-ended", `Distress alert ${id} is ${state}`);

    const helperIds = union(alert.helperIds, [context.user.id]);
    transaction.update(getDistressRef(id), { helperIds });
    return convertToAlertDetail({ ...alert, helperIds }, context);
  });
}
