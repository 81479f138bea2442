import {
  type DistressAlertDetail,
  distressIdSchema,
  type SentDistressAlert,
} from "@/domain/sos/distressAlert";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import {
  getDistressRef,
  queryReceivedAlerts,
  querySentAlerts,
  requireReadableAlert,
} from "@/functions/sos/distressStore";
import { convertToAlertDetail, convertToSentAlert } from "@/functions/sos/distressViews";

export async function getDistressAlert(
  context: UserContext,
  input: unknown,
): Promise<DistressAlertDetail> {
  const { id } = parseInput(distressIdSchema, input);
  const alert = requireReadableAlert(context, await getDistressRef(id).get());
  return convertToAlertDetail(alert, context);
}

export async function getSentDistressAlert(
  context: UserContext,
): Promise<SentDistressAlert | null> {
  const { user, now } = context;
  const snapshot = await querySentAlerts(user.id).limit(1).get();
  const alert = snapshot.docs[0]?.data();
  return alert && alert.expireAt.toMillis() > now ? convertToSentAlert(alert, now) : null;
}

export async function listReceivedDistressAlerts(
  context: UserContext,
): Promise<DistressAlertDetail[]> {
  const { user, now } = context;
  const snapshot = await queryReceivedAlerts(user.id).where("expiresAt", ">", now).get();
  return snapshot.docs
    .map((document) => convertToAlertDetail(document.data(), context))
    .filter((alert) => alert.state === "active");
}
