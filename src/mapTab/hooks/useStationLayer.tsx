import { compact } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Favourite } from "@/domain/favourites/favourite";
import { formatStationLabel } from "@/domain/stations/station";
import { useFavourites } from "@/favourites/hooks/useFavourites";
import { useFormatters } from "@/i18n/useFormatters";
import { PointLabel } from "@/mapTab/components/PointLabel";
import type { MapMarker, PointLayer } from "@/services/map/MapViewProps";
import { summariseReading } from "@/stations/readingSummary";
import { useNow } from "@/ui/hooks/useNow";
import { useColors } from "@/ui/theme";

function openStation(code: string): void {
  router.navigate(`/station/${code}`);
}

/** Returns the favourite stations, each labelled with its latest value. A stale value is grey. */
export function useStationLayer(): { layer: PointLayer; labels: MapMarker[] } {
  const { t } = useTranslation("stations");
  const { formatValueWithUnit } = useFormatters();
  const colors = useColors();
  const now = useNow();
  const { data: favourites = [] } = useFavourites();

  function buildLabel({ station, latestReading }: Favourite): MapMarker {
    const summary = summariseReading(latestReading, now);
    const value = summary && formatValueWithUnit(summary.point.value, summary.quantity);
    const isStale = summary?.isStale;
    return {
      id: station.code,
      position: station,
      anchor: "bottom",
      content: (
        <PointLabel
          icon={isStale ? "time" : "water"}
          color={isStale ? "textMuted" : "primary"}
          text={value ?? station.river}
        />
      ),
      accessibilityLabel: compact([formatStationLabel(station), value, isStale && t("stale")]).join(
        ", ",
      ),
      onPress: () => openStation(station.code),
    };
  }

  return {
    layer: {
      id: "stations",
      points: favourites.map(({ station: { code, lat, lon } }) => ({ id: code, lat, lon })),
      color: colors.primary,
      outlineColor: colors.markerOutline,
      onPress: openStation,
    },
    labels: favourites.map(buildLabel),
  };
}
