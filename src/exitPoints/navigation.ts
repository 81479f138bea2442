import { router } from "expo-router";

import type { Position } from "@/domain/geo/position";

export function openExitPoint(id: string): void {
  router.navigate({ pathname: "/exit-point", params: { id } });
}

/** Without `position`, the exit point is added at the phone's position. */
export function openNewExitPoint(position?: Position): void {
  router.navigate({ pathname: "/exit-point", params: position });
}
