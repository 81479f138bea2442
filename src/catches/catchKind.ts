import { difference } from "es-toolkit";

import { updatePersistedQuery } from "@/api/queryPersistence";
import {
  applyCatchChanges,
  buildCatchLogQueryKey,
  type CatchLog,
  EMPTY_CATCH_LOG,
} from "@/catches/catchLog";
import type { CatchChange } from "@/domain/catches/api";
import { type CatchInput, catchInputSchema } from "@/domain/catches/catch";
import type { RecordKind, SendContext } from "@/outbox/RecordKind";
import { uploadLocalPhotos } from "@/photos/uploadPhotos";

function cacheChange({ queryClient, userId }: SendContext, change: CatchChange): Promise<void> {
  return updatePersistedQuery<CatchLog>(
    queryClient,
    buildCatchLogQueryKey(userId),
    (log = EMPTY_CATCH_LOG) => ({
      ...log,
      catches: applyCatchChanges(log.catches, [change]),
    }),
  );
}

export const catchKind: RecordKind<CatchInput> = {
  name: "catch",
  schema: catchInputSchema,

  async saveRecord(context, input) {
    await uploadLocalPhotos(context.call, context.services.photos, input.photoIds);
    const record = await context.call("saveCatch", input);
    await cacheChange(context, { id: input.id, record });
  },

  async deleteRecord(context, id) {
    await context.call("deleteCatch", { id });
    await cacheChange(context, { id, record: null });
  },

  isRecordCached({ queryClient, userId }, id) {
    const log =
      queryClient.getQueryData<CatchLog>(buildCatchLogQueryKey(userId)) ?? EMPTY_CATCH_LOG;
    return log.catches.some((record) => record.id === id);
  },

  releaseInput({ services }, input, replacement) {
    for (const photoId of difference(input.photoIds, replacement?.photoIds ?? [])) {
      services.photos.deletePhoto(photoId);
    }
  },
};
