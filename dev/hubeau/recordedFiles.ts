import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { parse } from "papaparse";

import type { FakeStation } from "@/dev/hubeau/FakeStation";
import type { SeriesPoint } from "@/domain/readings/reading";

export function readRecordedCsv<Column extends string>(
  dataDirectory: string,
  fileName: string,
): Record<Column, string>[] {
  const text = readFileSync(path.join(dataDirectory, "hubeau", fileName), "utf8");
  return parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export function readRecordedReferentiel(dataDirectory: string): FakeStation["row"][] {
  const gzippedJson = readFileSync(path.join(dataDirectory, "hubeau/stations.json.gz"));
  return JSON.parse(gunzipSync(gzippedJson).toString()).data;
}

/** Returns the series `name`, such as "V271201001_Q", in SI units; empty if none was recorded. */
export function readRecordedPoints(dataDirectory: string, name: string): SeriesPoint[] {
  const fileName = `series/${name}.csv`;
  if (!existsSync(path.join(dataDirectory, "hubeau", fileName))) return [];
  return readRecordedCsv<"date_obs" | "resultat_obs">(dataDirectory, fileName).map((row) => ({
    time: Date.parse(row.date_obs),
    value: Number(row.resultat_obs) / 1000,
  }));
}
