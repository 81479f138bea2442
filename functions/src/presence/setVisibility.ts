import { getFirestore } from "firebase-admin/firestore";

import { visibilitySchema } from "@/domain/presence/presence";
import { requirePremium, type UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { getUserRef } from "@/functions/firestore/users";
import { getPresenceRef } from "@/functions/presence/presenceStore";

/**
 * Turning visibility off hides the dot but keeps the presence, which receives distress alerts
 * until it expires. Turning it on shows nothing before the next report.
 */
export async function setVisibility(context: UserContext, input: unknown): Promise<null> {
  const { visibleToOthers } = parseInput(visibilitySchema, input);
  if (visibleToOthers) requirePremium(context);

  await getFirestore().runTransaction(async (transaction) => {
    const presence = await transaction.get(getPresenceRef(context.user.id));
    transaction.update(getUserRef(context.user.id), { visibleToOthers });
    if (presence.exists && !visibleToOthers) transaction.update(presence.ref, { visibleToOthers });
  });
  return null;
}
