import { useCallback, useSyncExternalStore } from "react";
import { type Snapshot, snapshot, subscribe } from "valtio/vanilla";

/**
 * Returns the current state of a Valtio store as a plain object. Valtio's `useSnapshot` returns an
 * access-tracking proxy, which misses the reads that the React Compiler memoises.
 */
export function useStore<State extends object>(store: State): Snapshot<State> {
  // Notified synchronously, or the caret of a text input bound to the store would jump.
  const subscribeToStore = useCallback(
    (onChange: () => void) => subscribe(store, onChange, true),
    [store],
  );
  return useSyncExternalStore(subscribeToStore, () => snapshot(store));
}
