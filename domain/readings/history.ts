import { millisecondsInDay } from "date-fns/constants";

import type { Quantity, SeriesPoint } from "@/domain/readings/reading";

export const HISTORY_RANGES = ["24h", "7d", "30d"] as const;

export type HistoryRange = (typeof HISTORY_RANGES)[number];

export const FREE_HISTORY_RANGE: HistoryRange = "24h";

export const HISTORY_DURATIONS_MS: Record<HistoryRange, number> = {
  "24h": millisecondsInDay,
  "7d": 7 * millisecondsInDay,
  "30d": 30 * millisecondsInDay,
};

/** Both series of a station, oldest first. A quantity without readings has an empty array. */
export type StationHistory = Record<Quantity, SeriesPoint[]>;
