import { millisecondsInSecond } from "date-fns/constants";
import { startOfSecond } from "date-fns/startOfSecond";

import { LOOPBACK_HOST } from "@/dev/backend/config";
import { startHttpServer } from "@/dev/backend/httpServer";
import { createDefaultStations } from "@/dev/hubeau/defaultStations";
import { appendPoint, createReplayedSeries } from "@/dev/hubeau/fakeSeries";
import type { FakeStation } from "@/dev/hubeau/FakeStation";
import { createHubeauApp, type FakeHubeauState, type OutageKind } from "@/dev/hubeau/hubeauApp";
import { loadRecordedStations } from "@/dev/hubeau/recordedStations";
import type { Quantity, SeriesPoint } from "@/domain/readings/reading";
import type { Clock } from "@/functions/services/ServerServices";

/** Values are in m³/s or m. */
export type FakeHubeau = {
  /** Publishes `value` now. From then on, the series has only the readings fed to it. */
  feedReading(stationCode: string, quantity: Quantity, value: number): void;
  /** Replaces a series. Each of `points` is published when the clock reaches its time. */
  setSeries(stationCode: string, quantity: Quantity, points: SeriesPoint[]): void;
  /** Starts an outage, or ends it if `kind` is null. */
  setOutage(kind: OutageKind | null): void;
  getRequestCount(): number;
  stop(): Promise<void>;
};

type FakeHubeauOptions = { port: number; clock: Clock; recordedDataDirectory?: string };

export function loadFakeStations(
  recordedDataDirectory: string | undefined,
  now: number,
): FakeStation[] {
  return recordedDataDirectory
    ? loadRecordedStations(recordedDataDirectory, now)
    : createDefaultStations(now);
}

export async function startFakeHubeau(options: FakeHubeauOptions): Promise<FakeHubeau> {
  const { port, clock, recordedDataDirectory } = options;
  const stations = loadFakeStations(recordedDataDirectory, clock.getTime());
  const state: FakeHubeauState = { stations, outage: null, requestCount: 0 };

  function requireStation(stationCode: string): FakeStation {
    const station = stations.find(({ row }) => row.code_station === stationCode);
    if (!station) throw new Error(`The fake Hub'Eau has no station with the code ${stationCode}`);
    return station;
  }

  return {
    feedReading(stationCode, quantity, value) {
      const station = requireStation(stationCode);
      const series = station.series[quantity] ?? createReplayedSeries([]);
      const now = startOfSecond(clock.getTime()).getTime();
      // Times have no milliseconds, so two readings fed within a second would share one.
      const lastTime = series.listTimes(now, Infinity, now).at(-1);
      const time = lastTime === undefined ? now : lastTime + millisecondsInSecond;
      station.series[quantity] = appendPoint(series, { time, value }, now);
    },
    setSeries(stationCode, quantity, points) {
      requireStation(stationCode).series[quantity] = createReplayedSeries(points);
    },
    setOutage(kind) {
      state.outage = kind && { kind, startTime: clock.getTime() };
    },
    getRequestCount: () => state.requestCount,
    stop: await startHttpServer(createHubeauApp(state, clock), port, LOOPBACK_HOST),
  };
}
