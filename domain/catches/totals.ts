import { getYear } from "date-fns/getYear";
import { uniq } from "es-toolkit";

import type { Catch } from "@/domain/catches/catch";
import { getSpeciesKey } from "@/domain/catches/species";

export type CatchTotals = {
  /** The catches of the current calendar year. The other totals cover the whole log. */
  yearCount: number;
  speciesCount: number;
  maxLengthCm: number | null;
};

export function computeTotals(
  catches: readonly Pick<Catch, "caughtAt" | "lengthCm" | "species">[],
  year: number,
): CatchTotals {
  const lengths = catches.flatMap(({ lengthCm }) => lengthCm ?? []);
  const speciesNames = uniq(catches.map(({ species }) => species));
  return {
    yearCount: catches.filter(({ caughtAt }) => getYear(caughtAt) === year).length,
    speciesCount: uniq(speciesNames.map(getSpeciesKey)).length,
    maxLengthCm: lengths.length > 0 ? Math.max(...lengths) : null,
  };
}
