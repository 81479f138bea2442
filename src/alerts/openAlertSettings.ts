import { router } from "expo-router";

export function openAlertSettings(stationCode: string): void {
  router.navigate({ pathname: "/station/[code]/alert", params: { code: stationCode } });
}
