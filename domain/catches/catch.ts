import { millisecondsInMinute } from "date-fns/constants";
import { uniq } from "es-toolkit";
import { array, type InferType, string } from "yup";

import { positionSchema } from "@/domain/geo/position";
import type { Photo } from "@/domain/photos/photo";
import { stationCodeSchema } from "@/domain/stations/station";
import { createDecimalSchema, recordIdSchema, timeSchema } from "@/domain/validation";

export const MAX_CATCH_COUNT = 5000;
export const MAX_CATCH_PHOTO_COUNT = 4;
export const MAX_SPECIES_LENGTH = 60;
export const MAX_CATCH_NOTE_LENGTH = 500;
export const MAX_LENGTH_CM = 400;
export const MAX_WEIGHT_G = 200_000;

/** Allows for a time that the user has rounded up. */
const FUTURE_TOLERANCE_MS = 5 * millisecondsInMinute;

export const catchInputSchema = positionSchema.shape({
  id: recordIdSchema,
  species: string().trim().required().max(MAX_SPECIES_LENGTH),
  lengthCm: createDecimalSchema().min(1).max(MAX_LENGTH_CM).nullable().default(null),
  weightG: createDecimalSchema().integer().min(1).max(MAX_WEIGHT_G).nullable().default(null),
  photoIds: array(recordIdSchema)
    .required()
    .max(MAX_CATCH_PHOTO_COUNT)
    .test("unique", "photoIds must be unique", (ids) => uniq(ids).length === ids.length),
  stationCode: stationCodeSchema.nullable(),
  note: string()
    .transform((value: unknown) => (typeof value === "string" ? value.trim() || null : value))
    .max(MAX_CATCH_NOTE_LENGTH)
    .nullable()
    .default(null),
  caughtAt: timeSchema.when("editedAt", ([editedAt], schema) =>
    schema.max(Number(editedAt) + FUTURE_TOLERANCE_MS),
  ),
  /** When the user saved this version, by the phone's clock. The latest version wins. */
  editedAt: timeSchema,
});

export type CatchInput = InferType<typeof catchInputSchema>;

/** The river and the weather at the time of a catch. Only the server sets them. */
export type CatchConditions = {
  riverName: string | null;
  stationName: string | null;
  flowM3s: number | null;
  heightM: number | null;
  /** True while the catch has no reading and the station may still publish one. */
  isAwaitingReading: boolean;
  airTempC: number | null;
  pressureHpa: number | null;
  weatherSourceName: string | null;
};

export const EMPTY_CONDITIONS: CatchConditions = {
  riverName: null,
  stationName: null,
  flowM3s: null,
  heightM: null,
  isAwaitingReading: false,
  airTempC: null,
  pressureHpa: null,
  weatherSourceName: null,
};

export type Catch = Omit<CatchInput, "photoIds"> & { photos: Photo[]; conditions: CatchConditions };

type ConditionsKey = Pick<CatchInput, "caughtAt" | "stationCode">;

/** Returns true if an edit from `first` to `second` keeps the conditions of the catch. */
export function hasSameTimeAndStation(first: ConditionsKey, second: ConditionsKey): boolean {
  return first.caughtAt === second.caughtAt && first.stationCode === second.stationCode;
}
