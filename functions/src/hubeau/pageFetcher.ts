import { millisecondsInSecond } from "date-fns/constants";
import { Semaphore } from "es-toolkit";
import ky, { HTTPError } from "ky";
import { array, object, string } from "yup";

import { ApiError } from "@/domain/api/ApiError";

/** Hub'Eau documents no quota. */
const MAX_REQUESTS_PER_SECOND = 9;

/** Applies to each attempt until its headers arrive. The caller's signal bounds the whole. */
const ATTEMPT_TIMEOUT_MS = 30_000;

const envelopeSchema = object({ data: array().required(), next: string().nullable() }).required();

type QueryParameters = Record<string, string | number>;

type Page = {
  rows: Record<string, unknown>[];
  /** Null on the last page. */
  nextParameters: QueryParameters | null;
};

export type PageRequest = { path: string; parameters: QueryParameters; signal: AbortSignal };

/** Rejects with `service-unavailable` once its retries are spent or `signal` aborts. */
export type FetchPage = (request: PageRequest) => Promise<Page>;

function parsePage(body: unknown): Page {
  const { data, next } = envelopeSchema.validateSync(body, { strict: true });
  return {
    rows: data.map((row) => row ?? {}),
    // Only the query of `next` is used, so that a response cannot direct us to another host.
    nextParameters: next ? Object.fromEntries(new URL(next).searchParams) : null,
  };
}

function describeFailure(error: unknown): string {
  return error instanceof HTTPError
    ? `status ${error.response.status}`
    : String(error).slice(0, 100);
}

export function createPageFetcher(baseUrl: string): FetchPage {
  const requestPermits = new Semaphore(MAX_REQUESTS_PER_SECOND);

  async function waitForRateLimit(): Promise<void> {
    await requestPermits.acquire();
    setTimeout(() => requestPermits.release(), millisecondsInSecond);
  }

  const http = ky.create({
    prefixUrl: baseUrl,
    timeout: ATTEMPT_TIMEOUT_MS,
    retry: { limit: 2, retryOnTimeout: true, maxRetryAfter: 5000 },
    hooks: { beforeRequest: [waitForRateLimit] },
  });

  return async ({ path, parameters, signal }) => {
    try {
      signal.throwIfAborted();
      return parsePage(await http.get(path, { searchParams: parameters, signal }).json());
    } catch (error) {
      const message = `Hub'Eau request for ${path} failed: ${describeFailure(error)}`;
      throw new ApiError("service-unavailable", message, { cause: error });
    }
  };
}
