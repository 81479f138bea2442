import { Camera } from "@rnmapbox/maps";
import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/baseStyle";
import type { MapViewProps } from "@/services/map/MapViewProps";

const ANIMATION_DURATION_MS = 500;

export function MapboxCamera({
  camera: { center, zoom },
  cameraRevision,
}: Pick<MapViewProps, "camera" | "cameraRevision">): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const animationDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    cameraRef.current?.setCamera({
      centerCoordinate: [center.lon, center.lat],
      zoomLevel: zoom,
      animationMode: "easeTo",
      animationDuration,
    });
  }, [center.lat, center.lon, zoom, cameraRevision, animationDuration]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={{ centerCoordinate: [center.lon, center.lat], zoomLevel: zoom }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
