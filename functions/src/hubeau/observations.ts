import { compact, round } from "es-toolkit";

import { QUANTITIES, type Quantity, type SeriesPoint } from "@/domain/readings/reading";
import { normalizePoints, type Series } from "@/functions/readings/series";

export type ObservationQuery = {
  stationCodes: string[];
  /** Null for both quantities. */
  quantity: Quantity | null;
  /** Both bounds are inclusive. */
  startTime: number;
  endTime: number;
};

export type ParsedObservations = { seriesList: Series[]; rejectedRowCount: number };

type Observation = { stationCode: string; quantity: Quantity; point: SeriesPoint };

const QUANTITY_CODES: Record<Quantity, string> = { flow: "Q", height: "H" };

/** Hub'Eau gives flow in l/s and height in mm. */
const SOURCE_UNITS_PER_SI_UNIT = 1000;

/** Hub'Eau's date formats have no milliseconds. */
function formatTime(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, "Z");
}

export function buildObservationParameters(query: ObservationQuery): Record<string, string> {
  return {
    code_entite: query.stationCodes.join(","),
    ...(query.quantity && { grandeur_hydro: QUANTITY_CODES[query.quantity] }),
    date_debut_obs: formatTime(query.startTime),
    date_fin_obs: formatTime(query.endTime),
    fields: "code_station,grandeur_hydro,date_obs,resultat_obs",
  };
}

/** Checked without yup, because a backlog has hundreds of thousands of rows. */
function parseRow(row: Record<string, unknown>): Observation | null {
  const { code_station: stationCode, date_obs: date, resultat_obs: sourceValue } = row;
  const quantity = QUANTITIES.find((name) => QUANTITY_CODES[name] === row.grandeur_hydro);
  const time = typeof date === "string" ? Date.parse(date) : NaN;
  if (typeof stationCode !== "string" || typeof sourceValue !== "number") return null;
  if (!quantity || Number.isNaN(time)) return null;
  const value = round(sourceValue / SOURCE_UNITS_PER_SI_UNIT, 3);
  return { stationCode, quantity, point: { time, value } };
}

/**
 * Converts `rows` to series in SI units. Rejects a row that is malformed, belongs to a station
 * outside `query`, or is dated after it: a future date would stop its series until that date.
 */
export function parseObservations(
  rows: Record<string, unknown>[],
  query: ObservationQuery,
): ParsedObservations {
  const stationCodes = new Set(query.stationCodes);
  const observations = compact(rows.map(parseRow)).filter(
    ({ stationCode, point }) => stationCodes.has(stationCode) && point.time <= query.endTime,
  );
  const seriesByKey: Record<string, Series> = {};
  for (const { stationCode, quantity, point } of observations) {
    const key = `${stationCode}/${quantity}`;
    seriesByKey[key] ??= { stationCode, quantity, points: [] };
    seriesByKey[key].points.push(point);
  }
  return {
    seriesList: Object.values(seriesByKey).map((series) => ({
      ...series,
      points: normalizePoints(series.points),
    })),
    rejectedRowCount: rows.length - observations.length,
  };
}
