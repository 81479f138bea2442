import { router } from "expo-router";

export function openAlertSettings(stationCode: string): void {
  router.push({ pathname: "/station/[code]/alert", params: { code: stationCode } });
}
