import { millisecondsInMinute } from "date-fns/constants";

import type { RateLimit } from "@/functions/api/rateLimit";

/** Shared by the functions that read all of a user's favourites. */
export const FAVOURITES_RATE_LIMIT: RateLimit = {
  name: "favourites",
  maxCount: 120,
  windowMs: millisecondsInMinute,
};
