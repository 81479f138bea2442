import { omit, pick } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import { object, string } from "yup";

import type { AlertEventPage } from "@/domain/alerts/api";
import { timeSchema } from "@/domain/validation";
import { EVENT_RETENTION_MS, getEventsCollection } from "@/functions/alerts/store";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";

export const EVENT_PAGE_SIZE = 50;

const eventIdSchema = string()
  .required()
  .matches(/^[\da-z-]{1,60}$/);

const inputSchema = object({
  cursor: object({ time: timeSchema, id: eventIdSchema }).nullable().default(null),
});

export async function listAlertEvents(
  { user, now }: UserContext,
  input: unknown,
): Promise<AlertEventPage> {
  const { cursor } = parseInput(inputSchema, input);
  const query = getEventsCollection(user.id)
    .where("time", ">", now - EVENT_RETENTION_MS)
    .orderBy("time", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(EVENT_PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor.time, cursor.id) : query).get();

  const events = docs.map((document) => omit(document.data(), ["expireAt"]));
  const lastEvent = events[EVENT_PAGE_SIZE - 1];
  return { events, nextCursor: lastEvent ? pick(lastEvent, ["time", "id"]) : null };
}
