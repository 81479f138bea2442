import { clamp } from "es-toolkit";
import { getCenterOfBounds } from "geolib";

import { getDistanceMetres, type Position } from "@/domain/geo/position";
import { getMetresPerPoint, type Size } from "@/map/projection";
import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/baseStyle";
import type { MapCamera } from "@/services/map/MapViewProps";

/** A disc that a map shows in full, whatever its size. */
export type MapRegion = { center: Position; radiusMetres: number };

export const MAINLAND_FRANCE: MapRegion = {
  center: { lat: 46.5, lon: 2.4 },
  radiusMetres: 560_000,
};
const MIN_RADIUS_METRES = 500;

/** Returns a region that contains all of `positions`, or mainland France if there are none. */
export function getEnclosingRegion(positions: readonly Position[]): MapRegion {
  if (positions.length === 0) return MAINLAND_FRANCE;
  const { latitude, longitude } = getCenterOfBounds([...positions]);
  const center = { lat: latitude, lon: longitude };
  const distances = positions.map((position) => getDistanceMetres(center, position));
  return { center, radiusMetres: Math.max(MIN_RADIUS_METRES, ...distances) };
}

/** Returns the camera that shows `region` at least `padding` points inside a map of `size`. */
export function fitCamera(region: MapRegion, size: Size, padding: number): MapCamera {
  const { center, radiusMetres } = region;
  const radiusPoints = Math.max(1, Math.min(size.width, size.height) / 2 - padding);
  const zoom = Math.log2((getMetresPerPoint({ center, zoom: 0 }) * radiusPoints) / radiusMetres);
  return { center, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) };
}
