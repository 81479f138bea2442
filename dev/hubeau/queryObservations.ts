import { tz } from "@date-fns/tz";
import { subMonths } from "date-fns/subMonths";

import type { FakeSeries, FakeStation } from "@/dev/hubeau/FakeStation";
import {
  buildFieldErrorResponse,
  buildPageResponse,
  type FakeResponse,
  readPageSize,
} from "@/dev/hubeau/responses";

const MAX_PAGE_SIZE = 20_000;

type Source = { stationCode: string; quantityCode: string; series: FakeSeries };
type Observation = { source: Source; time: number };

function selectSources(stations: FakeStation[], parameters: URLSearchParams): Source[] {
  const stationCodes = new Set(parameters.get("code_entite")?.split(","));
  const quantityCodes = parameters.get("grandeur_hydro")?.split(",") ?? ["H", "Q"];
  return stations
    .filter(({ row }) => stationCodes.size === 0 || stationCodes.has(row.code_station))
    .flatMap(({ row, series: { flow, height } }) =>
      quantityCodes.flatMap((quantityCode) => {
        const series = quantityCode === "Q" ? flow : height;
        return series ? [{ stationCode: row.code_station, quantityCode, series }] : [];
      }),
    );
}

function formatCursor({ source, time }: Observation): string {
  return `${source.stationCode}_${source.quantityCode}_${time}`;
}

function formatRow({ source, time }: Observation): Record<string, unknown> {
  return {
    code_site: source.stationCode.slice(0, 8),
    code_station: source.stationCode,
    grandeur_hydro: source.quantityCode,
    date_obs: new Date(time).toISOString().replace(".000", ""),
    // In l/s or mm.
    resultat_obs: Math.round(source.series.getValue(time) * 1000),
  };
}

/** Answers a request to `observations_tr` made at `now`, with the rows of `publicationTime`. */
export function queryObservations(
  stations: FakeStation[],
  url: URL,
  { now, publicationTime }: { now: number; publicationTime: number },
): FakeResponse {
  const parameters = url.searchParams;
  const monthAgo = subMonths(now, 1, { in: tz("UTC") }).getTime();
  const startTime = new Date(parameters.get("date_debut_obs") ?? monthAgo).getTime();
  const endTime = new Date(parameters.get("date_fin_obs") ?? now).getTime();
  const size = readPageSize(url);
  if (startTime < monthAgo) {
    return buildFieldErrorResponse("date_debut_obs", "date can't be < 1 month from now");
  }
  if (size > MAX_PAGE_SIZE) {
    return buildFieldErrorResponse("size", `must be less than or equal to ${MAX_PAGE_SIZE}`);
  }

  const direction = parameters.get("sort") === "asc" ? 1 : -1;
  const observations = selectSources(stations, parameters)
    .flatMap((source) =>
      source.series
        .listTimes(startTime, endTime, publicationTime)
        .map((time) => ({ source, time })),
    )
    .sort((first, second) => direction * (first.time - second.time));
  const cursor = parameters.get("cursor");
  const offset = cursor ? observations.findIndex((item) => formatCursor(item) === cursor) + 1 : 0;
  const page = observations.slice(offset, offset + size);
  // As on Hub'Eau, a full page always has a next page, which can be empty.
  const lastOfFullPage = page[size - 1];
  return buildPageResponse(url, {
    rows: page.map(formatRow),
    totalCount: observations.length,
    nextParameters: lastOfFullPage ? { cursor: formatCursor(lastOfFullPage) } : null,
  });
}
