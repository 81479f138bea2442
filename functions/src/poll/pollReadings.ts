import { compact, sumBy } from "es-toolkit";
import pMap from "p-map";

import type { StationHistory } from "@/domain/readings/history";
import type { Station } from "@/domain/stations/station";
import { createAlertProcessor } from "@/functions/alerts/alertProcessor";
import type { ObservationPage } from "@/functions/hubeau/client";
import { DOWNLOAD_TIMEOUT_MS, MAX_CONCURRENT_REQUESTS } from "@/functions/hubeau/limits";
import type { ObservationQuery } from "@/functions/hubeau/observations";
import { logError } from "@/functions/log";
import { planBatches } from "@/functions/poll/planBatches";
import { getMedianAgeMinutes, type PollSummary } from "@/functions/poll/pollSummary";
import { writeHistory } from "@/functions/readings/historyStore";
import { publishReadings } from "@/functions/readings/publishReadings";
import { selectRecentPoints } from "@/functions/readings/recentPoints";
import type { Series } from "@/functions/readings/series";
import type { ServerServices } from "@/functions/services/ServerServices";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { readStations } from "@/functions/stations/catalogue";
import { syncCatalogue } from "@/functions/stations/syncCatalogue";

type BatchResult = ObservationPage & { newPointCount: number };

/** A new deployment does not wait for the daily `syncStations`. */
async function loadStations(services: ServerServices, signal: AbortSignal): Promise<Station[]> {
  const stations = await readStations();
  if (stations.length > 0) return stations;
  await syncCatalogue(services, signal);
  return readStations();
}

/** Keeps the points after the newest stored one, and that point if its value was corrected. */
function removeStoredPoints(series: Series, history: StationHistory | undefined): Series {
  const lastPoint = history?.[series.quantity].at(-1);
  if (!lastPoint) return series;
  const points = series.points.filter(
    ({ time, value }) =>
      time > lastPoint.time || (time === lastPoint.time && value !== lastPoint.value),
  );
  return { ...series, points };
}

/** Drops all but the recent points, so that memory use does not grow with a backlog. */
function summarizeBatch(page: ObservationPage, newSeriesList: Series[]): BatchResult {
  return {
    ...page,
    newPointCount: sumBy(newSeriesList, ({ points }) => points.length),
    seriesList: newSeriesList.map((series) => ({
      ...series,
      points: selectRecentPoints(series.points),
    })),
  };
}

/**
 * Downloads new readings, evaluates the alert rules on them and stores them. The cursors advance
 * last and every earlier step is idempotent, so a poll can safely die or run twice.
 */
export async function pollReadings(services: ServerServices): Promise<PollSummary> {
  const now = services.clock.getTime();
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const [stations, histories, alerts] = await Promise.all([
    loadStations(services, signal),
    readSnapshot("recentHistories"),
    createAlertProcessor(services),
  ]);

  async function processBatch(batch: ObservationQuery): Promise<BatchResult | null> {
    try {
      const page = await services.hubeau.fetchOldestPage(batch, signal);
      const seriesList = page.seriesList
        .map((series) => removeStoredPoints(series, histories?.[series.stationCode]))
        .filter(({ points }) => points.length > 0);
      await alerts.processUpdates(seriesList);
      await writeHistory(seriesList);
      return summarizeBatch(page, seriesList);
    } catch (error) {
      logError("poll-batch-failed", error, { stationCount: batch.stationCodes.length });
      return null;
    }
  }

  const batches = planBatches(stations, histories ?? {}, now);
  const results = compact(
    await pMap(batches, processBatch, { concurrency: MAX_CONCURRENT_REQUESTS }),
  );
  const newSeriesList = results.flatMap(({ seriesList }) => seriesList);
  const latestReadings = await publishReadings(stations, newSeriesList);
  // After the snapshot, so that a tapped push opens on the reading that it reports.
  await alerts.deliverPendingAlerts();

  return {
    batchCount: batches.length,
    failedBatchCount: batches.length - results.length,
    backlogBatchCount: results.filter(({ hasNextPage }) => hasNextPage).length,
    rowCount: sumBy(results, ({ rowCount }) => rowCount),
    rejectedRowCount: sumBy(results, ({ rejectedRowCount }) => rejectedRowCount),
    newPointCount: sumBy(results, ({ newPointCount }) => newPointCount),
    medianAgeMinutes: getMedianAgeMinutes(latestReadings, now),
  };
}
