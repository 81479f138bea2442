import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { TestUser } from "@/dev/seed/users";

const FAVOURITE_CODES = [STATION_CODES.ain, STATION_CODES.orb, STATION_CODES.seine];

export async function seedFavourites(user: TestUser): Promise<void> {
  for (const stationCode of FAVOURITE_CODES) await user.call("addFavourite", { stationCode });
}
