import type { HttpsFunction } from "firebase-functions/https";

import type { ReadingsApi } from "@/domain/readings/api";
import { type Callables, createPublicCallable } from "@/functions/api/callable";
import { getStationHistory } from "@/functions/readings/getStationHistory";
import type { ServerServices } from "@/functions/services/ServerServices";
import { createSnapshotFunction } from "@/functions/snapshots/snapshotFunction";

export function createReadingFunctions(
  services: ServerServices,
): Callables<ReadingsApi> & { getLatestReadings: HttpsFunction } {
  return {
    getLatestReadings: createSnapshotFunction("latestReadings", { maxAgeSeconds: 60 }),
    getStationHistory: createPublicCallable(services, getStationHistory),
  };
}
