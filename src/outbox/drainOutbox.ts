import { attemptAsync, retry } from "es-toolkit";

import type { Outbox } from "@/outbox/Outbox";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Flushes `outbox` with exponential backoff until no entry is pending or `signal` aborts. */
export async function drainOutbox(outbox: Outbox, signal: AbortSignal): Promise<void> {
  async function flushCompletely(): Promise<void> {
    await outbox.flushEntries(signal);
    const pendingCount = outbox.listPendingEntries().length;
    if (pendingCount > 0) throw new Error(`${pendingCount} outbox entries are still pending`);
  }

  // `retry` rejects only when `signal` aborts, which is not a failure.
  await attemptAsync(() =>
    retry(flushCompletely, {
      delay: (attemptIndex) =>
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
      signal,
    }),
  );
}
