import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import type { Station } from "@/domain/stations/station";
import { writeHistory } from "@/functions/readings/historyStore";
import { getBackfillRef } from "@/functions/readings/loadHistory";
import { saveStations } from "@/functions/stations/catalogue";

const DEFAULT_STATION: Station = {
  code: "V271201001",
  name: "Pont-d'Ain",
  river: "L'Ain",
  departmentCode: "01",
  lat: 46.0466,
  lon: 5.3366,
  active: true,
};

/**
 * Adds stations to the catalogue; missing fields are those of the Ain at Pont-d'Ain. They count as
 * backfilled, so their history is only what `storeSeries` or a poll adds.
 */
export async function storeStations(partialStations: Partial<Station>[]): Promise<Station[]> {
  const stations = partialStations.map((station) => ({ ...DEFAULT_STATION, ...station }));
  await Promise.all([
    saveStations(stations),
    ...stations.map(({ code }) => getBackfillRef(code).set({ time: 0 })),
  ]);
  return stations;
}

export function storeSeries(stationCode: string, quantity: Quantity, points: SeriesPoint[]) {
  return writeHistory([{ stationCode, quantity, points }]);
}
