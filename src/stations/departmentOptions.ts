import { countBy, sortBy } from "es-toolkit";

import { splitSearchWords } from "@/domain/format/searchText";
import { DEPARTMENT_NAMES } from "@/domain/geo/departments";
import type { Station } from "@/domain/stations/station";

type DepartmentOption = { code: string; name: string; stationCount: number };

/** Returns the departments that have one of `stations` and match `query`, in the official order. */
export function listDepartmentOptions(stations: Station[], query: string): DepartmentOption[] {
  const stationCounts = countBy(stations, ({ departmentCode }) => departmentCode ?? "");
  const queryWords = splitSearchWords(query);
  const options = Object.entries(DEPARTMENT_NAMES)
    .map(([code, name]) => ({ code, name, stationCount: stationCounts[code] ?? 0 }))
    .filter(({ code, name, stationCount }) => {
      const searchText = splitSearchWords(`${code} ${name}`).join("");
      return stationCount > 0 && queryWords.every((word) => searchText.includes(word));
    });
  // Corsica's 2A and 2B take the position of the former department 20.
  return sortBy(options, [({ code }) => code.replace(/^2(?=[AB])/, "20")]);
}
