import { chunk, difference } from "es-toolkit";
import pMap from "p-map";

import {
  getEarliestStartTime,
  MAX_CODES_PER_REQUEST,
  MAX_CONCURRENT_REQUESTS,
} from "@/functions/hubeau/limits";
import { logError } from "@/functions/log";
import { INITIAL_LOOKBACK_MS } from "@/functions/readings/loadHistory";
import { publishReadings } from "@/functions/readings/publishReadings";
import type { Series } from "@/functions/readings/series";
import type { ServerServices } from "@/functions/services/ServerServices";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { readStations } from "@/functions/stations/catalogue";

/** Hub'Eau cannot return the last value per station, so each request omits those already found. */
async function fetchLastPoints(
  services: ServerServices,
  stationCodes: string[],
  signal: AbortSignal,
): Promise<Series[]> {
  const now = services.clock.getTime();
  const query = {
    stationCodes,
    quantity: null,
    startTime: getEarliestStartTime(now),
    endTime: now - INITIAL_LOOKBACK_MS,
  };
  const { seriesList, hasNextPage } = await services.hubeau.fetchNewestPage(query, signal);
  const foundCodes = seriesList.map(({ stationCode }) => stationCode);
  const remainingCodes = difference(stationCodes, foundCodes);
  if (!hasNextPage || foundCodes.length === 0 || remainingCodes.length === 0) return seriesList;
  return [...seriesList, ...(await fetchLastPoints(services, remainingCodes, signal))];
}

/**
 * Searches the past month of each station that has no reading. This finds what the poll misses: a
 * station that is over a day late, or that reports although it is marked as closed.
 */
export async function discoverSeries(services: ServerServices, signal: AbortSignal): Promise<void> {
  const [stations, latestReadings] = await Promise.all([
    readStations(),
    readSnapshot("latestReadings"),
  ]);
  const silentCodes = stations.map(({ code }) => code).filter((code) => !latestReadings?.[code]);
  const seriesLists = await pMap(
    chunk(silentCodes, MAX_CODES_PER_REQUEST),
    (stationCodes) =>
      fetchLastPoints(services, stationCodes, signal).catch((error: unknown) => {
        logError("discovery-batch-failed", error, { stationCount: stationCodes.length });
        return [];
      }),
    { concurrency: MAX_CONCURRENT_REQUESTS },
  );
  await publishReadings(stations, seriesLists.flat());
}
