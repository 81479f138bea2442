import { deburr, sortBy } from "es-toolkit";
import { type ObjectSchema, string } from "yup";

import { getDistanceMetres, type Position, positionSchema } from "@/domain/geo/position";
import { recordIdSchema } from "@/domain/validation";

export const MAX_LABEL_LENGTH = 40;
export const MAX_EXIT_POINT_COUNT = 500;

/** The fields of an exit point that the phone writes. */
export type ExitPointInput = Position & { id: string; label: string };

export type ExitPoint = ExitPointInput & { createdAt: number };

/** Composes accents, so that each counts once, and reduces whitespace to single spaces. */
function normalizeLabel(value: unknown): unknown {
  return typeof value === "string" ? value.normalize().replace(/\s+/g, " ").trim() : value;
}

export const exitPointSchema: ObjectSchema<ExitPointInput> = positionSchema.shape({
  id: recordIdSchema,
  label: string().transform(normalizeLabel).required().max(MAX_LABEL_LENGTH),
});

/** Sorts by distance from `origin`, nearest first, or by label if `origin` is null. */
export function sortExitPoints<Point extends ExitPointInput>(
  exitPoints: readonly Point[],
  origin: Position | null,
): Point[] {
  const keyedPoints = exitPoints.map((exitPoint) => ({
    exitPoint,
    key: origin ? getDistanceMetres(origin, exitPoint) : deburr(exitPoint.label).toLowerCase(),
  }));
  return sortBy(keyedPoints, ["key"]).map(({ exitPoint }) => exitPoint);
}
