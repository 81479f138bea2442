import { compact, countBy, inRange, round, uniq, upperFirst } from "es-toolkit";
import { boolean, type InferType, number, object, string } from "yup";

import type { Position } from "@/domain/geo/position";
import { formatStationLabel, type Station, stationCodeSchema } from "@/domain/stations/station";
import { parseStationLabel, type StationLabel } from "@/functions/hubeau/stationLabel";

/** Shown, like every station name, in French. */
const UNNAMED_RIVER = "Cours d'eau sans nom";

const NAME_SEPARATOR = " · ";

/** About 10 m. */
const COORDINATE_DECIMAL_COUNT = 4;

const rowSchema = object({
  code_station: stationCodeSchema,
  libelle_station: string().required(),
  libelle_site: string().nullable(),
  libelle_cours_eau: string().nullable(),
  code_departement: string().nullable(),
  latitude_station: number().required(),
  longitude_station: number().required(),
  en_service: boolean().required(),
});

type StationRow = InferType<typeof rowSchema>;

export const STATION_FIELDS = Object.keys(rowSchema.fields).join(",");

function isInMainlandFrance({ lat, lon }: Position): boolean {
  return inRange(lat, 41, 52) && inRange(lon, -6, 10);
}

/** Some rows have latitude and longitude swapped, which puts them in the Horn of Africa. */
function readPosition(row: StationRow): Position {
  const lat = round(row.latitude_station, COORDINATE_DECIMAL_COUNT);
  const lon = round(row.longitude_station, COORDINATE_DECIMAL_COUNT);
  const swappedPosition = { lat: lon, lon: lat };
  return isInMainlandFrance(swappedPosition) ? swappedPosition : { lat, lon };
}

function readLabel(row: StationRow): StationLabel {
  const fallbackLabel = { river: "", nameParts: [row.libelle_station], suffix: "" };
  return (
    parseStationLabel(row.libelle_station) ??
    parseStationLabel(row.libelle_site ?? "") ??
    fallbackLabel
  );
}

function parseRow(row: unknown): { station: Station; fullName: string } | null {
  if (!rowSchema.isValidSync(row, { strict: true })) return null;
  const { river, nameParts, suffix } = readLabel(row);
  return {
    station: {
      code: row.code_station,
      name: nameParts.join(NAME_SEPARATOR),
      // `libelle_cours_eau` is often null, and its case, accents and article are inconsistent.
      river: river || upperFirst(row.libelle_cours_eau || UNNAMED_RIVER),
      departmentCode: row.code_departement || null,
      ...readPosition(row),
      active: row.en_service,
    },
    fullName: uniq(compact([...nameParts, suffix])).join(NAME_SEPARATOR),
  };
}

/**
 * Converts the referentiel's `rows`, skipping incomplete ones. A name keeps its suffix
 * only where two stations in service would otherwise look the same.
 */
export function parseStations(rows: unknown[]): Station[] {
  const entries = compact(rows.map(parseRow));
  const activeStations = entries.map(({ station }) => station).filter(({ active }) => active);
  const labelCounts = countBy(activeStations, formatStationLabel);
  return entries.map(({ station, fullName }) => {
    const isAmbiguous = (labelCounts[formatStationLabel(station)] ?? 0) > 1;
    return isAmbiguous ? { ...station, name: fullName } : station;
  });
}
