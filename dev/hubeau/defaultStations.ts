import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { DEFAULT_STATION_TABLE } from "@/dev/hubeau/defaultStationTable";
import { createGeneratedSeries, type Schedule } from "@/dev/hubeau/fakeSeries";
import type { FakeStation } from "@/dev/hubeau/FakeStation";
import {
  convertFlowToHeight,
  createDamHydrograph,
  createFlowGauge,
  createRainHydrograph,
  getStationSeed,
  type Hydrograph,
} from "@/dev/hubeau/hydrographs";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";

const HEIGHT_ONLY_CODES = [STATION_CODES.heightOnly, "O200004001", "P514001001", "U260404001"];

/** The stations below a dam, with the hours from `originTime` to the start of a release at each. */
const RELEASE_HOURS: Record<string, number> = {
  [STATION_CODES.ain]: -1.2,
  V294201001: 2.5,
  V163002002: -16,
  P135001001: -10.6,
  W141001001: -6,
};

const DELAY_MINUTES: Record<string, number> = {
  [STATION_CODES.ain]: 8,
  [STATION_CODES.stale]: 300,
};

function getSchedule(code: string, originTime: number): Schedule {
  const stepMinutes = code in RELEASE_HOURS ? 5 : 15;
  const delayMinutes = DELAY_MINUTES[code] ?? 5 + (getStationSeed(code) % 30);
  return {
    stepMs: stepMinutes * millisecondsInMinute,
    delayMs: delayMinutes * millisecondsInMinute,
    stopTime: code === STATION_CODES.stopped ? originTime - 3 * millisecondsInDay : Infinity,
  };
}

function createHydrograph(code: string, baseFlow: number): Hydrograph {
  const releaseHour = RELEASE_HOURS[code];
  return releaseHour === undefined
    ? createRainHydrograph(getStationSeed(code), baseFlow)
    : createDamHydrograph(baseFlow, releaseHour);
}

function createSeries(code: string, baseFlow: number, originTime: number): FakeStation["series"] {
  if (code === STATION_CODES.silent) return {};
  const hydrograph = createHydrograph(code, baseFlow);
  const getFlow = createFlowGauge(hydrograph, getStationSeed(code), originTime);
  const schedule = getSchedule(code, originTime);
  const flow = createGeneratedSeries(getFlow, schedule);
  const height = createGeneratedSeries((time) => convertFlowToHeight(getFlow(time)), schedule);
  return HEIGHT_ONLY_CODES.includes(code) ? { height } : { flow, height };
}

/** The curves are relative to `originTime`, so every start of the fake shows the same charts. */
export function createDefaultStations(originTime: number): FakeStation[] {
  return DEFAULT_STATION_TABLE.map(([code, label, departmentCode, lat, lon, baseFlow]) => ({
    row: {
      code_station: code,
      libelle_station: label,
      code_departement: departmentCode,
      latitude_station: lat,
      longitude_station: lon,
      en_service: code !== STATION_CODES.closed,
    },
    series: createSeries(code, baseFlow, originTime),
  }));
}
