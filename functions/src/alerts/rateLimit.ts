import { millisecondsInMinute } from "date-fns/constants";

import type { RateLimit } from "@/functions/api/rateLimit";

/** Shared by saves and previews. A preview can download a month of readings from Hub'Eau. */
export const ALERTS_RATE_LIMIT: RateLimit = {
  name: "alerts",
  maxCount: 120,
  windowMs: millisecondsInMinute,
};
