import type { Position } from "@/domain/geo/position";
import type { MapCamera } from "@/services/map/MapViewProps";

const EQUATOR_LENGTH_METRES = 40_075_017;
const TILE_SIZE = 512;

/** In points. */
export type Size = { width: number; height: number };

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(convertToRadians(lat)));
}

/** Returns the ground distance that one point covers at the centre of a Web Mercator map. */
export function getMetresPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_METRES * Math.cos(convertToRadians(center.lat))) / (TILE_SIZE * 2 ** zoom);
}

/** Returns how many points right of and below the map's centre `position` is drawn. */
export function getScreenOffset(
  position: Position,
  { center, zoom }: MapCamera,
): { x: number; y: number } {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  return {
    x: convertToRadians(position.lon - center.lon) * pointsPerRadian,
    y: (getMercatorY(center.lat) - getMercatorY(position.lat)) * pointsPerRadian,
  };
}
