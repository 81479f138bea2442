import pTimeout from "p-timeout";

import type { PushPayload } from "@/domain/notifications/push";
import type { User } from "@/functions/firestore/users";
import { logError } from "@/functions/log";
import type { Push } from "@/functions/services/ServerServices";

const PUSH_TIMEOUT_MS = 5_000;

/** Returns true only if the vendor accepted the push within 5 s. Never rejects. */
export async function sendPush(push: Push, user: User, payload: PushPayload): Promise<boolean> {
  if (!user.pushToken) return false;
  try {
    await pTimeout(push.send(user.pushToken, payload), { milliseconds: PUSH_TIMEOUT_MS });
    return true;
  } catch (error) {
    logError("push-failed", error, { channel: payload.channel });
    return false;
  }
}
