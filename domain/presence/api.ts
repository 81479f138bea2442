import type { Position } from "@/domain/geo/position";

export type PresenceApi = {
  setVisibility(input: { visibleToOthers: boolean }): null;
  reportPresence(input: Position): null;
  /** Returns the rounded positions of the other visible users within 5 km of `input`. */
  listNearbyUsers(input: Position): Position[];
};
