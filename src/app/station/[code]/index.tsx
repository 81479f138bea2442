import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { FavouriteButton } from "@/favourites/components/FavouriteButton";
import { StationDetail } from "@/stations/components/StationDetail";
import { StationLoader } from "@/stations/components/StationLoader";
import { WeatherTiles } from "@/weather/components/WeatherTiles";

export default function StationRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <StationLoader stationCode={code}>
      {(station) => (
        <StationDetail
          station={station}
          headerAction={<FavouriteButton station={station} />}
          tiles={<WeatherTiles stationCode={station.code} />}
        />
      )}
    </StationLoader>
  );
}
