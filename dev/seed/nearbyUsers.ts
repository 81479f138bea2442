import { computeDestinationPoint } from "geolib";

import { createTestUser, type TestUser } from "@/dev/seed/users";
import type { Position } from "@/domain/geo/position";
import type { ServerServices } from "@/functions/services/ServerServices";

/** Returns the position `distanceMetres` from `origin`, on `bearingDegrees` from north. */
export function offsetPosition(
  origin: Position,
  distanceMetres: number,
  bearingDegrees: number,
): Position {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceMetres, bearingDegrees);
  return { lat: latitude, lon: longitude };
}

/** Creates a premium user who is visible at `position` for the next 15 min. */
export async function createVisibleUser(
  services: ServerServices,
  position: Position,
): Promise<TestUser> {
  const user = await createTestUser(services, "premium");
  await user.call("setVisibility", { visibleToOthers: true });
  await user.call("reportPresence", position);
  return user;
}
