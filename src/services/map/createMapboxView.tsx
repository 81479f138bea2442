import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { type ComponentType, lazy, type ReactElement, Suspense } from "react";

import { MapboxMap } from "@/services/map/MapboxMap";
import type { MapViewProps } from "@/services/map/MapViewProps";

/** Returns the phone's map view. The first one rendered configures Mapbox before it mounts. */
export function createMapboxView(accessToken: string): ComponentType<MapViewProps> {
  const ConfiguredMap = lazy(async () => {
    // Without a token, both `setTelemetryEnabled` and a mounted map can crash on Android.
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
    return { default: MapboxMap };
  });

  return function MapboxView(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <ConfiguredMap {...props} />
      </Suspense>
    );
  };
}
