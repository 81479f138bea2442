import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { groupBy } from "es-toolkit";
import { parse } from "papaparse";

import type { Position } from "@/domain/geo/position";
import type { SeriesPoint } from "@/domain/readings/reading";
import { WEATHER_STATION_NAMES } from "@/scripts/weather/stationNames";

type ValueColumn = "temp_c" | "sea_level_pressure_hpa";
type ObservationRow = Record<"station_id" | "time_utc" | ValueColumn, string>;
type StationRow = Record<"station_id" | "lat" | "lon", string>;

type WeatherStationSeries = Position & {
  name: string;
  tempC: SeriesPoint[];
  pressureHpa: SeriesPoint[];
};

function parseRows<Row>(csv: Buffer): Row[] {
  const { data, errors } = parse<Row>(csv.toString(), { header: true, skipEmptyLines: true });
  if (errors[0]) throw new Error(`Invalid CSV at row ${errors[0].row}: ${errors[0].message}`);
  return data;
}

function extractSeries(rows: ObservationRow[], column: ValueColumn): SeriesPoint[] {
  return rows
    .filter((row) => row[column] !== "")
    .map((row) => ({ time: Date.parse(row.time_utc), value: Number(row[column]) }));
}

/** Reads `synop_stations.csv` and `synop_2023.csv.gz` in `directory`. */
export function readSynop(directory: string): WeatherStationSeries[] {
  const stationsCsv = readFileSync(path.join(directory, "synop_stations.csv"));
  const observationsCsv = gunzipSync(readFileSync(path.join(directory, "synop_2023.csv.gz")));
  const rowsByStation = groupBy(
    parseRows<ObservationRow>(observationsCsv),
    (row) => row.station_id,
  );

  return parseRows<StationRow>(stationsCsv).flatMap((station) => {
    const name = WEATHER_STATION_NAMES[station.station_id];
    const rows = rowsByStation[station.station_id];
    if (!name || !rows) return [];
    return {
      name,
      lat: Number(station.lat),
      lon: Number(station.lon),
      tempC: extractSeries(rows, "temp_c"),
      pressureHpa: extractSeries(rows, "sea_level_pressure_hpa"),
    };
  });
}
