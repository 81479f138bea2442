import { proxy, ref } from "valtio/vanilla";

import type { MapRegion } from "@/map/region";

/** The region that the Map tab was last asked to show. `revision` counts the requests. */
export const cameraRequest = proxy<{ region: MapRegion | null; revision: number }>({
  region: null,
  revision: 0,
});

export function requestRegion(region: MapRegion): void {
  cameraRequest.region = ref(region);
  cameraRequest.revision += 1;
}

export function clearCameraRequest(): void {
  cameraRequest.region = null;
}
