import { ApiError } from "@/domain/api/ApiError";
import type { Station } from "@/domain/stations/station";
import {
  buildObservationParameters,
  type ObservationQuery,
  type ParsedObservations,
  parseObservations,
} from "@/functions/hubeau/observations";
import {
  createPageFetcher,
  type FetchPage,
  type PageRequest,
} from "@/functions/hubeau/pageFetcher";
import { parseStations, STATION_FIELDS } from "@/functions/hubeau/stations";
import type { Series } from "@/functions/readings/series";

const MAX_STATION_PAGE_SIZE = 10_000;
const MAX_PAGE_COUNT = 10;

type PageOrder = { sort: "asc" | "desc"; size: number };

const OLDEST_FIRST: PageOrder = { sort: "asc", size: 20_000 };
const NEWEST_FIRST: PageOrder = { sort: "desc", size: 1000 };

export type ObservationPage = ParsedObservations & { rowCount: number; hasNextPage: boolean };

/** Every method rejects with `service-unavailable` if Hub'Eau fails or `signal` aborts. */
export type HubeauClient = {
  fetchStations(signal: AbortSignal): Promise<Station[]>;
  fetchOldestPage(query: ObservationQuery, signal: AbortSignal): Promise<ObservationPage>;
  fetchNewestPage(query: ObservationQuery, signal: AbortSignal): Promise<ObservationPage>;
  fetchAllObservations(query: ObservationQuery, signal: AbortSignal): Promise<Series[]>;
};

function buildRequest(query: ObservationQuery, order: PageOrder, signal: AbortSignal): PageRequest {
  const parameters = { ...buildObservationParameters(query), ...order };
  return { path: "observations_tr", parameters, signal };
}

async function fetchAllRows(
  fetchPage: FetchPage,
  request: PageRequest,
): Promise<Record<string, unknown>[]> {
  const pages = [];
  let { parameters } = request;
  while (pages.length < MAX_PAGE_COUNT) {
    const { rows, nextParameters } = await fetchPage({ ...request, parameters });
    pages.push(rows);
    if (!nextParameters) return pages.flat();
    parameters = nextParameters;
  }
  throw new ApiError("service-unavailable", `${request.path} exceeds ${MAX_PAGE_COUNT} pages`);
}

export function createHubeauClient(baseUrl: string): HubeauClient {
  const fetchPage = createPageFetcher(baseUrl);

  async function fetchFirstPage(
    query: ObservationQuery,
    order: PageOrder,
    signal: AbortSignal,
  ): Promise<ObservationPage> {
    const { rows, nextParameters } = await fetchPage(buildRequest(query, order, signal));
    const hasNextPage = nextParameters !== null;
    return { ...parseObservations(rows, query), rowCount: rows.length, hasNextPage };
  }

  return {
    async fetchStations(signal) {
      const parameters = { fields: STATION_FIELDS, size: MAX_STATION_PAGE_SIZE };
      const request = { path: "referentiel/stations", parameters, signal };
      return parseStations(await fetchAllRows(fetchPage, request));
    },
    fetchOldestPage: (query, signal) => fetchFirstPage(query, OLDEST_FIRST, signal),
    fetchNewestPage: (query, signal) => fetchFirstPage(query, NEWEST_FIRST, signal),
    async fetchAllObservations(query, signal) {
      const rows = await fetchAllRows(fetchPage, buildRequest(query, OLDEST_FIRST, signal));
      return parseObservations(rows, query).seriesList;
    },
  };
}
