import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";

import { type Permission, usePermission } from "@/api/usePermission";
import { getPermissionStatus } from "@/services/permission";

export function useLocationPermission(): Permission {
  return usePermission("location", {
    getPermission: async () => getPermissionStatus(await getForegroundPermissionsAsync()),
    requestPermission: async () => getPermissionStatus(await requestForegroundPermissionsAsync()),
  });
}
