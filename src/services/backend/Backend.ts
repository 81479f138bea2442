import type { CallFunction, Snapshots } from "@/domain/api/contract";

/** The Cloud Functions. Each request has a timeout and rejects with an `ApiError`. */
export type Backend = {
  call: CallFunction;
  fetchSnapshot<Name extends keyof Snapshots>(name: Name): Promise<Snapshots[Name]>;
};
