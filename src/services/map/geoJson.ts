import { circle } from "@turf/circle";
import type { Feature, FeatureCollection, Point, Polygon } from "geojson";

import type { Position } from "@/domain/geo/position";
import type { MapCircle, MapPoint } from "@/services/map/MapViewProps";

const CIRCLE_VERTEX_COUNT = 128;

export function convertToCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

export function convertToPosition([lon, lat]: number[]): Position {
  if (lon === undefined || lat === undefined) {
    throw new Error(`coordinates must be [lon, lat], received [${lon}, ${lat}]`);
  }
  return { lat, lon };
}

export function buildCircleFeature({ center, radiusMetres }: MapCircle): Feature<Polygon> {
  return circle(convertToCoordinates(center), radiusMetres, {
    steps: CIRCLE_VERTEX_COUNT,
    units: "metres",
  });
}

export function buildPointFeatures(points: readonly MapPoint[]): FeatureCollection<Point> {
  return {
    type: "FeatureCollection",
    features: points.map((point) => ({
      type: "Feature",
      properties: { id: point.id },
      geometry: { type: "Point", coordinates: convertToCoordinates(point) },
    })),
  };
}
