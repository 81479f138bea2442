import { object, string } from "yup";

import type { BaseLayer } from "@/services/map/MapViewProps";
import { createPersistedStore } from "@/storage/persistedStore";

export const mapPreferences = createPersistedStore(
  "mapPreferences",
  object({ baseLayer: string<BaseLayer>().oneOf(["plan", "aerial"]).default("plan") }),
);

export function toggleBaseLayer(): void {
  mapPreferences.baseLayer = mapPreferences.baseLayer === "plan" ? "aerial" : "plan";
}
