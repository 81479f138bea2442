import type { Position } from "@/domain/geo/position";

/** Beyond this accuracy, a position no longer identifies a bank or reach of a river. */
const MAX_PRECISE_ACCURACY_METRES = 200;

/** `accuracyMetres` is null if the phone did not report one. */
export type MeasuredPosition = Position & { accuracyMetres: number | null };

export function isPositionApproximate({ accuracyMetres }: MeasuredPosition): boolean {
  return accuracyMetres !== null && accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
}
