import { randomUUID } from "node:crypto";

import { omit } from "es-toolkit";

import { type Catch, type CatchInput, EMPTY_CONDITIONS } from "@/domain/catches/catch";

export const CATCH_STATION_CODE = "V271201001";

/** Three hours before the test server's start time. */
export const CAUGHT_AT = Date.parse("2026-06-15T07:00:00Z");

export function buildCatchInput(fields: Partial<CatchInput> = {}): CatchInput {
  return {
    id: randomUUID(),
    species: "Brown trout",
    lengthCm: 42,
    weightG: 810,
    photoIds: [],
    lat: 46.048,
    lon: 5.339,
    stationCode: CATCH_STATION_CODE,
    note: null,
    caughtAt: CAUGHT_AT,
    editedAt: Math.max(fields.caughtAt ?? 0, CAUGHT_AT),
    ...fields,
  };
}

export function buildCatch(fields: Partial<Catch> = {}): Catch {
  return {
    ...omit(buildCatchInput(), ["photoIds"]),
    photos: [],
    conditions: EMPTY_CONDITIONS,
    ...fields,
  };
}
