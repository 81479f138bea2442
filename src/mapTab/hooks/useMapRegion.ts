import { useEffect, useRef } from "react";

import { getDistanceMetres, type Position } from "@/domain/geo/position";
import { NEARBY_RADIUS_METRES } from "@/domain/presence/presence";
import { cameraRequest, clearCameraRequest, requestRegion } from "@/map/cameraRequest";
import { MAINLAND_FRANCE, type MapRegion } from "@/map/region";
import { useStore } from "@/storage/useStore";

function getNearbyRegion({ lat, lon }: Position): MapRegion {
  return { center: { lat, lon }, radiusMetres: NEARBY_RADIUS_METRES };
}

export function requestNearbyRegion(position: Position): void {
  requestRegion(getNearbyRegion(position));
}

/**
 * Centres the map on the first `position`, and again after each 5 km of travel. Smaller movements
 * leave the map where the user panned it. Until a position is known, it shows `fallbackCenter`.
 */
export function useMapRegion(
  position: Position | null,
  fallbackCenter: Position | undefined,
): { region: MapRegion; revision: number } {
  const { region, revision } = useStore(cameraRequest);
  const lastCenter = useRef<Position>(null);

  useEffect(() => {
    if (!position) return;
    const distance = lastCenter.current
      ? getDistanceMetres(lastCenter.current, position)
      : Infinity;
    if (distance <= NEARBY_RADIUS_METRES) return;
    lastCenter.current = position;
    requestNearbyRegion(position);
  }, [position]);
  useEffect(() => clearCameraRequest, []);

  const fallbackRegion = fallbackCenter ? getNearbyRegion(fallbackCenter) : MAINLAND_FRANCE;
  return { region: region ?? fallbackRegion, revision };
}
