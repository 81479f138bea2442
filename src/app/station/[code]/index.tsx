import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AlertSettingsRow } from "@/alerts/components/AlertSettingsRow";
import { useAlertRule } from "@/alerts/hooks/useAlertRules";
import { FavouriteButton } from "@/favourites/components/FavouriteButton";
import { StationDetail } from "@/stations/components/StationDetail";
import { StationLoader } from "@/stations/components/StationLoader";
import { WeatherTiles } from "@/weather/components/WeatherTiles";

export default function StationRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const hasAlertRule = useAlertRule(code) !== undefined;
  return (
    <StationLoader stationCode={code}>
      {(station) => (
        <StationDetail
          station={station}
          headerAction={<FavouriteButton station={station} hasAlertRule={hasAlertRule} />}
          tiles={<WeatherTiles stationCode={station.code} />}
        >
          <AlertSettingsRow stationCode={station.code} />
        </StationDetail>
      )}
    </StationLoader>
  );
}
