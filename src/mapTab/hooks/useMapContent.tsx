import { useTranslation } from "react-i18next";

import type { Position } from "@/domain/geo/position";
import { NEARBY_RADIUS_METRES } from "@/domain/presence/presence";
import type { Fix } from "@/location/fix";
import type { IgnMapProps } from "@/map/components/IgnMap";
import { UserMarker } from "@/map/components/UserMarker";
import { useCatchLayer } from "@/mapTab/hooks/useCatchLayer";
import { useExitPointLayer } from "@/mapTab/hooks/useExitPointLayer";
import { useStationLayer } from "@/mapTab/hooks/useStationLayer";
import { useAccess } from "@/premium/hooks/useAccess";
import type { NearbyUsers } from "@/presence/hooks/useNearbyUsers";
import type { MapCircle, MapMarker, PointLayer } from "@/services/map/MapViewProps";
import { useDistressMarkers } from "@/sos/hooks/useDistressMarkers";
import { useColors } from "@/ui/theme";

type MapContent = Required<Pick<IgnMapProps, "circles" | "labels" | "markers" | "pointLayers">>;

function useCircles(fix: Fix | null, nearbyUsers: NearbyUsers): MapCircle[] {
  const colors = useColors();
  const access = useAccess();
  const circles: MapCircle[] = [];
  // After a lapse or a failure no dots are loaded, and an empty circle would mean "nobody nearby".
  if (fix && access === "premium" && !nearbyUsers.isUnavailable) {
    circles.push({
      id: "nearbyArea",
      center: fix,
      radiusMetres: NEARBY_RADIUS_METRES,
      color: colors.primary,
      variant: "dashed",
    });
  }
  if (fix?.accuracyMetres) {
    circles.push({
      id: "accuracy",
      center: fix,
      radiusMetres: fix.accuracyMetres,
      color: colors.falling,
      variant: "filled",
    });
  }
  return circles;
}

function useUserMarkers(fix: Fix | null): MapMarker[] {
  const { t } = useTranslation("map");
  if (!fix) return [];
  return [
    { id: "user", position: fix, content: <UserMarker />, accessibilityLabel: t("markers.user") },
  ];
}

function useNearbyUserLayer({ positions }: NearbyUsers): PointLayer {
  const colors = useColors();
  return {
    id: "nearbyUsers",
    points: positions.map((position, index) => ({ ...position, id: String(index) })),
    color: colors.nearbyUser,
    outlineColor: colors.markerOutline,
  };
}

/** Returns everything that the Map tab draws. Later layers and markers cover earlier ones. */
export function useMapContent(
  fix: Fix | null,
  nearbyUsers: NearbyUsers,
): MapContent & { fallbackCenter?: Position } {
  const exitPoints = useExitPointLayer();
  const stations = useStationLayer();
  const catches = useCatchLayer();
  return {
    circles: useCircles(fix, nearbyUsers),
    pointLayers: [catches.layer, stations.layer, useNearbyUserLayer(nearbyUsers), exitPoints.layer],
    labels: [...exitPoints.labels, ...stations.labels, ...catches.labels],
    markers: [...useUserMarkers(fix), ...useDistressMarkers()],
    fallbackCenter: exitPoints.layer.points[0] ?? stations.layer.points[0],
  };
}
