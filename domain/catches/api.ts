import type { Catch, CatchInput } from "@/domain/catches/catch";

/** The current state of one catch. `record` is null if the catch was deleted. */
export type CatchChange = { id: string; record: Catch | null };

export type CatchChangePage = {
  changes: CatchChange[];
  /** The `afterRevision` of the next request. */
  revision: number;
  hasMore: boolean;
};

export type CatchesApi = {
  /** Returns up to 500 catches that changed after `afterRevision`; 0 starts a full download. */
  listCatchChanges(input: { afterRevision: number }): CatchChangePage;
  /** Adds or replaces a catch. Repeating the call changes nothing. Needs premium. */
  saveCatch(input: CatchInput): Catch;
  /** Succeeds also if the catch does not exist. Needs premium. */
  deleteCatch(input: { id: string }): null;
};
