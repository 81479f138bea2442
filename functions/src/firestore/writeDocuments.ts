import { chunk } from "es-toolkit";
import { getFirestore, type WriteBatch } from "firebase-admin/firestore";

/** Keeps a commit of full day documents far below Firestore's request limit of 10 MiB. */
const MAX_BATCH_SIZE = 200;

/** Commits the write that `addWrite` adds for each of `items`. The whole is not atomic. */
export async function writeDocuments<Item>(
  items: Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const batchItems of chunk(items, MAX_BATCH_SIZE)) {
    const batch = getFirestore().batch();
    batchItems.forEach((item) => addWrite(batch, item));
    await batch.commit();
  }
}
