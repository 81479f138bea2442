import type { FakeStation } from "@/dev/hubeau/FakeStation";
import {
  buildFieldErrorResponse,
  buildPageResponse,
  type FakeResponse,
  readPageSize,
} from "@/dev/hubeau/responses";

const MAX_PAGE_SIZE = 10_000;

/** Answers a request to `referentiel/stations`. */
export function queryStations(stations: FakeStation[], url: URL): FakeResponse {
  const size = readPageSize(url);
  if (size > MAX_PAGE_SIZE) {
    return buildFieldErrorResponse("size", `must be less than or equal to ${MAX_PAGE_SIZE}`);
  }
  const page = Number(url.searchParams.get("page") ?? 1);
  const inService = url.searchParams.get("en_service");
  const rows = stations
    .map(({ row }) => row)
    .filter((row) => inService === null || row.en_service === ["1", "true"].includes(inService));
  return buildPageResponse(url, {
    rows: rows.slice((page - 1) * size, page * size),
    totalCount: rows.length,
    nextParameters: page * size < rows.length ? { page: String(page + 1) } : null,
  });
}
