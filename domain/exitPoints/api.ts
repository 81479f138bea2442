import type { ExitPoint, ExitPointInput } from "@/domain/exitPoints/exitPoint";

export type ExitPointsApi = {
  listExitPoints(input: null): ExitPoint[];
  /** Creates or replaces the exit point `input.id`. */
  saveExitPoint(input: ExitPointInput): ExitPoint;
  /** Also succeeds if the exit point does not exist, so that the call can be repeated. */
  deleteExitPoint(input: { id: string }): null;
};
