import { useQuery, useQueryClient } from "@tanstack/react-query";
import { openSettings } from "expo-linking";

import type { PermissionStatus } from "@/services/permission";

type PermissionSource = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};

export type Permission = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings if the status is `denied`. */
  requestPermission(): Promise<PermissionStatus>;
};

/** Tracks a system permission, and reads it again when the user returns to the app. */
export function usePermission(name: string, source: PermissionSource): Permission {
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => source.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    if (status === "denied") {
      await openSettings();
      return status;
    }
    const newStatus = await source.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
