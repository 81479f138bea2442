import type { HistoryRange, StationHistory } from "@/domain/readings/history";

export type ReadingsApi = {
  /** Returns at most 600 points per quantity. Ranges above 24 h need premium. */
  getStationHistory(input: { stationCode: string; range: HistoryRange }): StationHistory;
};
