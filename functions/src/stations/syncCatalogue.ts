import { keyBy } from "es-toolkit";

import { ApiError } from "@/domain/api/ApiError";
import { logInfo } from "@/functions/log";
import type { ServerServices } from "@/functions/services/ServerServices";
import { readStations, saveStations } from "@/functions/stations/catalogue";

/** Updates the catalogue. A station or department missing from the response keeps its values. */
export async function syncCatalogue(services: ServerServices, signal: AbortSignal): Promise<void> {
  const stations = await services.hubeau.fetchStations(signal);
  if (stations.length === 0) {
    throw new ApiError("service-unavailable", "Hub'Eau's referentiel has no valid station");
  }
  const storedStations = keyBy(await readStations(), ({ code }) => code);
  const changedCount = await saveStations(
    stations.map((station) => ({
      ...station,
      departmentCode:
        station.departmentCode ?? storedStations[station.code]?.departmentCode ?? null,
    })),
  );
  logInfo("catalogue-synced", { stationCount: stations.length, changedCount });
}
