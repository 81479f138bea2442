import type { Position } from "@/domain/geo/position";
import { createUser } from "@/test/support/app/launchApp";

const METRES_PER_LATITUDE_DEGREE = 111_320;

export function moveNorth({ lat, lon }: Position, distanceMetres: number): Position {
  return { lat: lat + distanceMetres / METRES_PER_LATITUDE_DEGREE, lon };
}

/** Creates a premium user who has reported `position` through the emulated functions. */
export async function createUserAt(position: Position) {
  const user = await createUser("premium");
  await user.call("setVisibility", { visibleToOthers: true });
  await user.call("reportPresence", position);
  return user;
}
