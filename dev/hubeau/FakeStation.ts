import type { Quantity } from "@/domain/readings/reading";

export type FakeSeries = {
  /** Returns the times in the inclusive range that are published at `now`, oldest first. */
  listTimes(startTime: number, endTime: number, now: number): number[];
  /** Returns the value at one of those times, in m³/s or m. */
  getValue(time: number): number;
};

export type FakeStation = {
  /** The station's row of `referentiel/stations`. */
  row: { code_station: string } & Record<string, unknown>;
  series: Partial<Record<Quantity, FakeSeries>>;
};
