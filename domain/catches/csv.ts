import { format } from "date-fns/format";
import { sortBy } from "es-toolkit";
import { unparse } from "papaparse";

import type { Catch } from "@/domain/catches/catch";
import { getSpeciesName } from "@/domain/catches/species";
import type { Language } from "@/domain/language";

const HEADERS: Record<Language, string[]> = {
  fr: [
    "Date",
    "Heure",
    "Espèce",
    "Longueur (cm)",
    "Poids (g)",
    "Rivière",
    "Station",
    "Débit (m³/s)",
    "Hauteur (m)",
    "Air, moyenne saisonnière (°C)",
    "Pression, moyenne saisonnière (hPa)",
    "Note",
  ],
  en: [
    "Date",
    "Time",
    "Species",
    "Length (cm)",
    "Weight (g)",
    "River",
    "Station",
    "Flow (m³/s)",
    "Height (m)",
    "Air, seasonal average (°C)",
    "Pressure, seasonal average (hPa)",
    "Note",
  ],
};

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = "\ufeff";

/** Text that a spreadsheet would evaluate. Unlike Papa Parse's default, it spares negative numbers. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)\s*[=+\-@]/;

function formatNumber(value: number | null): string {
  return value === null ? "" : String(Number(value.toFixed(3))).replace(".", ",");
}

/**
 * Returns `catches`, oldest first, as French Excel reads CSV: semicolons, decimal commas and
 * day-first dates in the phone's time zone. Positions are left out, since the file is for sharing.
 */
export function buildCatchCsv(
  catches: readonly Omit<Catch, "photos">[],
  language: Language,
): string {
  const rows = sortBy(catches, ["caughtAt"]).map(({ conditions, ...record }) => [
    format(record.caughtAt, "dd/MM/yyyy"),
    format(record.caughtAt, "HH:mm"),
    getSpeciesName(record.species, language),
    formatNumber(record.lengthCm),
    formatNumber(record.weightG),
    conditions.riverName,
    conditions.stationName,
    formatNumber(conditions.flowM3s),
    formatNumber(conditions.heightM),
    formatNumber(conditions.airTempC),
    formatNumber(conditions.pressureHpa),
    record.note,
  ]);
  const csv = unparse([HEADERS[language], ...rows], {
    delimiter: ";",
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csv;
}
