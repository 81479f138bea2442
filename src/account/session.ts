import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { object, string } from "yup";

import { isOtherUserQueryKey } from "@/api/queryKeys";
import { useServices } from "@/services/AppServices";
import type { AuthUser } from "@/services/auth/AuthService";
import type { Sharing } from "@/services/sharing/Sharing";
import { createPersistedStore } from "@/storage/persistedStore";
import { warnStorageFailure } from "@/storage/storedValue";
import { useStore } from "@/storage/useStore";

const sessionSchema = object({
  user: object({ id: string().required(), email: string().required() }).nullable().default(null),
});

/** Who was last signed in, so that the app starts without waiting for Firebase. Holds no token. */
const sessionStore = createPersistedStore("session", sessionSchema);

export function useSessionUser(): AuthUser | null {
  return useStore(sessionStore).user;
}

export function useUserId(): string | null {
  return useSessionUser()?.id ?? null;
}

function handleSessionEnd(queryClient: QueryClient, sharing: Sharing): void {
  // A mutation that waits for its turn would be sent with the next user's token.
  queryClient.getMutationCache().clear();
  Image.clearDiskCache().catch(warnStorageFailure);
  sharing.deleteSharedFiles().catch(warnStorageFailure);
}

/** Follows the auth service, and removes the cached data of every user but the current one. */
export function useSessionSync(): void {
  const { auth, sharing } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();

  useEffect(
    () =>
      auth.onUserChange((user) => {
        if (sessionStore.user && sessionStore.user.id !== user?.id) {
          handleSessionEnd(queryClient, sharing);
        }
        sessionStore.user = user;
      }),
    [auth, queryClient, sharing],
  );
  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => isOtherUserQueryKey(queryKey, userId),
    });
  }, [queryClient, userId]);
}
