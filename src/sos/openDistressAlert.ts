import { router } from "expo-router";

export function openDistressAlert(alertId: string): void {
  router.navigate({ pathname: "/distress/[id]", params: { id: alertId } });
}
