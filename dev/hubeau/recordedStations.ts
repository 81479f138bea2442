import { millisecondsInDay, millisecondsInMinute, minutesInDay } from "date-fns/constants";
import { groupBy, minBy } from "es-toolkit";

import {
  createGeneratedSeries,
  createReplayedSeries,
  type Schedule,
} from "@/dev/hubeau/fakeSeries";
import type { FakeSeries, FakeStation } from "@/dev/hubeau/FakeStation";
import {
  convertFlowToHeight,
  createDailyHydrograph,
  createFlowGauge,
  createRainHydrograph,
  getStationSeed,
} from "@/dev/hubeau/hydrographs";
import {
  readRecordedCsv,
  readRecordedPoints,
  readRecordedReferentiel,
} from "@/dev/hubeau/recordedFiles";
import type { SeriesPoint } from "@/domain/readings/reading";

const STEP_MINUTES = [5, 6, 10, 12, 15, 20, 30, 60];
const RECORDING_MINUTES = 30 * minutesInDay;

/** For a station without recorded daily flows, in m³/s. */
const DEFAULT_BASE_FLOW = 2;

type ActivityColumn = "code_station" | "grandeur_hydro" | "rows_last_month" | "latest_age_minutes";
type Activity = Record<ActivityColumn, string>;

/** A series whose newest row was over a day old has stopped. The others keep that delay. */
function getSchedule(activity: Activity, originTime: number): Schedule {
  const meanStepMinutes = RECORDING_MINUTES / Number(activity.rows_last_month);
  const stepMinutes = minBy(STEP_MINUTES, (step) => Math.abs(step - meanStepMinutes)) ?? 60;
  const stepMs = stepMinutes * millisecondsInMinute;
  const ageMs = Number(activity.latest_age_minutes) * millisecondsInMinute;
  return ageMs > millisecondsInDay
    ? { stepMs, delayMs: 0, stopTime: originTime - ageMs }
    : { stepMs, delayMs: ageMs, stopTime: Infinity };
}

function generateSeries(activity: Activity, dailyFlows: number[], originTime: number): FakeSeries {
  const seed = getStationSeed(activity.code_station);
  const hydrograph =
    dailyFlows.length > 1
      ? createDailyHydrograph(dailyFlows)
      : createRainHydrograph(seed, DEFAULT_BASE_FLOW);
  const getFlow = createFlowGauge(hydrograph, seed, originTime);
  const getHeight = (time: number): number => convertFlowToHeight(getFlow(time));
  const getValue = activity.grandeur_hydro === "Q" ? getFlow : getHeight;
  return createGeneratedSeries(getValue, getSchedule(activity, originTime));
}

/** Shifts `points` by whole days, so that between one and two days of them are still to come. */
function shiftToPresent(points: SeriesPoint[], originTime: number): SeriesPoint[] {
  const dayCount = Math.ceil((originTime - (points.at(-1)?.time ?? 0)) / millisecondsInDay) + 1;
  return points.map(({ time, value }) => ({ time: time + dayCount * millisecondsInDay, value }));
}

/** Returns the recorded national referentiel, with a series wherever the real one reported. */
export function loadRecordedStations(dataDirectory: string, originTime: number): FakeStation[] {
  const activities = groupBy(
    readRecordedCsv<ActivityColumn>(dataDirectory, "station_activity.csv"),
    (row) => row.code_station,
  );
  const dailyRows = groupBy(
    readRecordedCsv<"code_station" | "flow_m3s">(dataDirectory, "daily_flows.csv"),
    (row) => row.code_station,
  );

  function createSeries(code: string, quantityCode: string): FakeSeries | undefined {
    const points = readRecordedPoints(dataDirectory, `${code}_${quantityCode}`);
    if (points.length > 0) return createReplayedSeries(shiftToPresent(points, originTime));
    const activity = activities[code]?.find((row) => row.grandeur_hydro === quantityCode);
    const dailyFlows = (dailyRows[code] ?? []).map((row) => Number(row.flow_m3s));
    return activity && generateSeries(activity, dailyFlows, originTime);
  }

  return readRecordedReferentiel(dataDirectory).map((row) => ({
    row,
    series: {
      flow: createSeries(row.code_station, "Q"),
      height: createSeries(row.code_station, "H"),
    },
  }));
}
