import { useCatches } from "@/catches/hooks/useCatches";
import { openCatch } from "@/catches/openCatch";
import { getSpeciesName } from "@/domain/catches/species";
import { useLanguage } from "@/i18n/language";
import { PointLabel } from "@/mapTab/components/PointLabel";
import type { MapMarker, PointLayer } from "@/services/map/MapViewProps";
import { useColors } from "@/ui/theme";

/** Returns a dot for each catch. Only the newest has a label, which explains the other dots. */
export function useCatchLayer(): { layer: PointLayer; labels: MapMarker[] } {
  const colors = useColors();
  const language = useLanguage();
  const { catches } = useCatches();
  return {
    layer: {
      id: "catches",
      points: catches,
      color: colors.rising,
      outlineColor: colors.markerOutline,
      onPress: openCatch,
    },
    labels: catches.slice(0, 1).map(({ id, species, lat, lon }) => ({
      id,
      position: { lat, lon },
      anchor: "bottom",
      content: <PointLabel icon="fish" color="rising" text={getSpeciesName(species, language)} />,
      accessibilityLabel: getSpeciesName(species, language),
      onPress: () => openCatch(id),
    })),
  };
}
