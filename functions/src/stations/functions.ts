import type { HttpsFunction } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { DOWNLOAD_TIMEOUT_MS } from "@/functions/hubeau/limits";
import type { ServerServices } from "@/functions/services/ServerServices";
import { createSnapshotFunction } from "@/functions/snapshots/snapshotFunction";
import { discoverSeries } from "@/functions/stations/discoverSeries";
import { syncCatalogue } from "@/functions/stations/syncCatalogue";

type StationFunctions = { getStations: HttpsFunction; syncStations: ScheduleFunction };

export function createStationFunctions(services: ServerServices): StationFunctions {
  return {
    getStations: createSnapshotFunction("reportingStations", { maxAgeSeconds: 600 }),
    syncStations: onSchedule(
      // Between two polls, so that their request rates do not add up.
      { schedule: "5 3 * * *", timeZone: "Europe/Paris", timeoutSeconds: 540, memory: "512MiB" },
      async () => {
        const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
        await syncCatalogue(services, signal);
        await discoverSeries(services, signal);
      },
    ),
  };
}
