import type { DevContext } from "@/dev/backend/DevContext";
import type { TestUser } from "@/dev/seed/users";

/** The Ain at Pont-d'Ain, the Orb at Bédarieux and the Seine at Alfortville. */
const STATION_CODES = ["V271201001", "Y251002001", "F490000104"];

export async function seedFavourites(_context: DevContext, user: TestUser): Promise<void> {
  for (const stationCode of STATION_CODES) await user.call("addFavourite", { stationCode });
}
