import { startOfMinute } from "date-fns/startOfMinute";
import { ValidationError } from "yup";

import { formatSizeValue } from "@/catches/formatSize";
import type { LocalCatch } from "@/catches/localCatch";
import { type CatchInput, catchInputSchema } from "@/domain/catches/catch";
import { getSpeciesName } from "@/domain/catches/species";
import type { Position } from "@/domain/geo/position";
import type { Language } from "@/domain/language";

export type CatchFormValues = {
  id: string;
  species: string;
  lengthCm: string;
  weightG: string;
  note: string;
  photoIds: string[];
  caughtAt: number;
  position: Position | null;
  stationCode: string | null;
  /** False while the phone's location fills `position`. */
  isPositionChosen: boolean;
  /** False while `stationCode` follows `position`. */
  isStationChosen: boolean;
};

export function buildNewValues(id: string, now: number): CatchFormValues {
  return {
    id,
    species: "",
    lengthCm: "",
    weightG: "",
    note: "",
    photoIds: [],
    caughtAt: startOfMinute(now).getTime(),
    position: null,
    stationCode: null,
    isPositionChosen: false,
    isStationChosen: false,
  };
}

export function convertToValues(record: LocalCatch, language: Language): CatchFormValues {
  return {
    id: record.id,
    species: getSpeciesName(record.species, language),
    lengthCm: record.lengthCm === null ? "" : formatSizeValue(record.lengthCm, language),
    weightG: String(record.weightG ?? ""),
    note: record.note ?? "",
    photoIds: record.photos.map(({ id }) => id),
    caughtAt: record.caughtAt,
    position: { lat: record.lat, lon: record.lon },
    stationCode: record.stationCode,
    isPositionChosen: true,
    isStationChosen: true,
  };
}

/** Returns `values` without what the form filled in by itself. */
export function selectEnteredValues(values: CatchFormValues): CatchFormValues {
  return {
    ...values,
    position: values.isPositionChosen ? values.position : null,
    stationCode: values.isStationChosen ? values.stationCode : null,
  };
}

/** Throws a `ValidationError` that lists every invalid field. */
export function convertToInput(values: CatchFormValues, editedAt: number): CatchInput {
  return catchInputSchema.validateSync(
    { ...values, ...values.position, editedAt },
    { abortEarly: false, stripUnknown: true },
  );
}

/** Returns a developer's message for each invalid field of the form. */
export function validateValues(values: CatchFormValues): Record<string, string> {
  try {
    convertToInput(values, Date.now());
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [
        path === "lat" || path === "lon" ? "position" : path,
        message,
      ]),
    );
  }
}
