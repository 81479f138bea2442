import { type Permission, usePermission } from "@/api/usePermission";
import { useServices } from "@/services/AppServices";

export function useNotificationPermission(): Permission {
  return usePermission("notifications", useServices().push);
}
