import { getDistance, getGreatCircleBearing } from "geolib";
import { number, object } from "yup";

/** WGS 84 coordinates in degrees. */
export type Position = { lat: number; lon: number };

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const positionSchema = object({
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
});

/** Returns the great-circle distance in whole metres. */
export function getDistanceMetres(origin: Position, destination: Position): number {
  return getDistance(origin, destination);
}

/** Returns the compass point nearest to the bearing from `origin` to `destination`. */
export function getCompassPoint(origin: Position, destination: Position): CompassPoint {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  const index = Math.round(getGreatCircleBearing(origin, destination) / sectorDegrees);
  return COMPASS_POINTS[index] ?? "N";
}
