import { number, object } from "yup";

import type { CatchChangePage } from "@/domain/catches/api";
import type { UserContext } from "@/functions/api/context";
import { parseInput } from "@/functions/api/parseInput";
import { getCatchesCollection } from "@/functions/catches/catchDocuments";
import { CATCH_PAGE_SIZE } from "@/functions/catches/limits";

const inputSchema = object({ afterRevision: number().required().integer().min(0) });

export async function listCatchChanges(
  { user }: UserContext,
  input: unknown,
): Promise<CatchChangePage> {
  const { afterRevision } = parseInput(inputSchema, input);
  const { docs } = await getCatchesCollection(user.id)
    .where("revision", ">", afterRevision)
    .orderBy("revision")
    .limit(CATCH_PAGE_SIZE)
    .get();
  return {
    changes: docs.map((snapshot) => ({ id: snapshot.id, record: snapshot.data().record })),
    revision: docs.at(-1)?.data().revision ?? afterRevision,
    hasMore: docs.length === CATCH_PAGE_SIZE,
  };
}
