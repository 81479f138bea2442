import { millisecondsInMinute } from "date-fns/constants";
import { round, sortBy } from "es-toolkit";
import { boolean, object } from "yup";

import { getDistanceMetres, type Position } from "@/domain/geo/position";

export const NEARBY_RADIUS_METRES = 5_000;
export const PRESENCE_LIFETIME_MS = 15 * millisecondsInMinute;
/** An upper bound of the distance by which `roundPosition` moves a position. */
export const MAX_ROUNDING_ERROR_METRES = 80;

const REPORT_INTERVAL_MS = 2 * millisecondsInMinute;
const REPORT_DISTANCE_METRES = 250;
const DOT_DECIMAL_COUNT = 3;

export const visibilitySchema = object({ visibleToOthers: boolean().required() });

export type PresenceReport = { position: Position; time: number };

/** Rounds `position` to three decimals: a grid of about 110 m by 75 m in France. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: round(lat, DOT_DECIMAL_COUNT), lon: round(lon, DOT_DECIMAL_COUNT) };
}

/** Returns the members of `positions` within 5 km of `center`, nearest first. */
export function selectNearbyPositions<Item extends Position>(
  positions: Item[],
  center: Position,
): Item[] {
  return sortBy(
    positions.filter((position) => getDistanceMetres(center, position) <= NEARBY_RADIUS_METRES),
    [(position) => getDistanceMetres(center, position)],
  );
}

/** Returns true if `lastReport` is null, 2 min older than `now` or 250 m from `position`. */
export function isPresenceReportDue(
  lastReport: PresenceReport | null,
  position: Position,
  now: number,
): boolean {
  return (
    lastReport === null ||
    now - lastReport.time >= REPORT_INTERVAL_MS ||
    getDistanceMetres(lastReport.position, position) >= REPORT_DISTANCE_METRES
  );
}
