import { pick } from "es-toolkit";

const DEFAULT_PAGE_SIZE = 1000;

export type FakeResponse = { status: number; body: object };

type Page = {
  rows: Record<string, unknown>[];
  totalCount: number;
  /** The parameters that differ in the URL of the next page. Null on the last page. */
  nextParameters: Record<string, string> | null;
};

export function readPageSize(url: URL): number {
  return Number(url.searchParams.get("size") ?? DEFAULT_PAGE_SIZE);
}

export function buildPageResponse(url: URL, page: Page): FakeResponse {
  const { rows, totalCount, nextParameters } = page;
  const fields = url.searchParams.get("fields")?.split(",");
  const nextQuery = new URLSearchParams({
    ...Object.fromEntries(url.searchParams),
    ...nextParameters,
  });
  return {
    status: nextParameters ? 206 : 200,
    body: {
      count: totalCount,
      first: url.href,
      prev: null,
      next: nextParameters && new URL(`?${nextQuery}`, url).href,
      api_version: "2.0.1",
      data: fields ? rows.map((row) => pick(row, fields)) : rows,
    },
  };
}

export function buildFieldErrorResponse(field: string, message: string): FakeResponse {
  return {
    status: 400,
    body: {
      code: "InvalidRequest",
      message: "Invalid request",
      field_errors: [{ field, message }],
    },
  };
}
