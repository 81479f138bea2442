import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import { sortBy, uniq } from "es-toolkit";

import type { Position } from "@/domain/geo/position";
import polygons from "@/functions/reports/departmentPolygons.generated.json";

/** Rivers are often borders, and the bundled boundaries can be off by about this distance. */
const MAX_DISTANCE_KM = 3;

/** Exceeds `MAX_DISTANCE_KM` along both axes up to 57° N; France ends at 51.1° N. */
const BOUNDS_MARGIN_DEGREES = 0.05;

type Bounds = { west: number; south: number; east: number; north: number };

function isNearBounds({ lat, lon }: Position, { west, south, east, north }: Bounds): boolean {
  return Math.max(west - lon, lon - east, south - lat, lat - north) <= BOUNDS_MARGIN_DEGREES;
}

/** Returns the department that contains `position`, then those within 3 km, nearest first. */
export function resolveDepartmentCodes(position: Position): string[] {
  const matches = polygons
    .filter(({ bounds }) => isNearBounds(position, bounds))
    .map(({ code, coordinates }) => ({
      code,
      // Negative inside the polygon.
      distanceKm: pointToPolygonDistance([position.lon, position.lat], {
        type: "Polygon",
        coordinates,
      }),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM);
  return uniq(sortBy(matches, ["distanceKm"]).map(({ code }) => code));
}
