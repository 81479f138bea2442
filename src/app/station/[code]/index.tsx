import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { StationDetail } from "@/stations/components/StationDetail";
import { StationLoader } from "@/stations/components/StationLoader";

export default function StationRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <StationLoader stationCode={code}>
      {(station) => <StationDetail station={station} />}
    </StationLoader>
  );
}
