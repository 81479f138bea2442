import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AlertSettingsScreen } from "@/alerts/components/AlertSettingsScreen";
import { StationLoader } from "@/stations/components/StationLoader";

export default function AlertSettingsRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <StationLoader stationCode={code}>
      {(station) => <AlertSettingsScreen station={station} />}
    </StationLoader>
  );
}
