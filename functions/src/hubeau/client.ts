import { ApiError } from "@/domain/api/ApiError";
import {
  buildObservationParameters,
  type ObservationQuery,
  parseObservations,
} from "@/functions/hubeau/observations";
import {
  createPageFetcher,
  type FetchPage,
  type PageRequest,
} from "@/functions/hubeau/pageFetcher";
import type { Series } from "@/functions/readings/series";

const MAX_OBSERVATION_PAGE_SIZE = 20_000;
const MAX_PAGE_COUNT = 10;

export type HubeauClient = {
  fetchAllObservations(query: ObservationQuery, signal: AbortSignal): Promise<Series[]>;
};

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
  return {
    async fetchAllObservations(query, signal) {
      const parameters = {
        ...buildObservationParameters(query),
        sort: "asc",
        size: MAX_OBSERVATION_PAGE_SIZE,
      };
      const rows = await fetchAllRows(fetchPage, { path: "observations_tr", parameters, signal });
      return parseObservations(rows, query).seriesList;
    },
  };
}
