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
    // Always revalidated, so that a tapped push or a pull never shows the previous poll.
    getLatestReadings: createSnapshotFunction("latestReadings", { maxAgeSeconds: 0 }),
    getStationHistory: createPublicCallable(services, getStationHistory),
  };
}
