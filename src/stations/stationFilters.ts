import { proxy } from "valtio/vanilla";
import { boolean, object, string } from "yup";

import { createPersistedStore } from "@/storage/persistedStore";
import { useStore } from "@/storage/useStore";

type StationFilters = { query: string; departmentCode: string | null; isNearMe: boolean };

const queryStore = proxy({ query: "" });
const filterStore = createPersistedStore(
  "stationFilters",
  object({ departmentCode: string().nullable().default(null), isNearMe: boolean().default(false) }),
);

export function useStationFilters(): StationFilters {
  return { ...useStore(queryStore), ...useStore(filterStore) };
}

export function setQuery(query: string): void {
  queryStore.query = query;
}

export function setDepartmentCode(departmentCode: string | null): void {
  filterStore.departmentCode = departmentCode;
}

export function setIsNearMe(isNearMe: boolean): void {
  filterStore.isNearMe = isNearMe;
}

export function clearFilters(): void {
  setQuery("");
  setDepartmentCode(null);
}
