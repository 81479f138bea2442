import { millisecondsInHour } from "date-fns/constants";

import type { RateLimit } from "@/functions/api/rateLimit";

/** Saves and deletions together. A long trip's backlog is sent within one window. */
export const CATCH_WRITE_LIMIT: RateLimit = {
  name: "catchWrites",
  maxCount: 1000,
  windowMs: millisecondsInHour,
};

export const CATCH_PAGE_SIZE = 500;
