import type { Map as MapLibreMap, MapMouseEvent } from "maplibre-gl";
import { useEffect, useEffectEvent } from "react";

import { convertToPosition } from "@/services/map/geoJson";
import type { MapViewProps } from "@/services/map/MapViewProps";

const LONG_PRESS_DURATION_MS = 500;

/** Calls the handlers in `props`. A long press is a held click or a right click. */
export function useMapLibreEvents(map: MapLibreMap | null, props: MapViewProps): void {
  const handleMove = useEffectEvent(({ target }: { target: MapLibreMap }) => {
    const center = convertToPosition(target.getCenter().toArray());
    props.onCameraChange({ center, zoom: target.getZoom() });
  });

  const handleLongPress = useEffectEvent(({ lngLat }: MapMouseEvent) => {
    props.onLongPress?.(convertToPosition(lngLat.toArray()));
  });

  const handlePress = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const [feature] = target.queryRenderedFeatures(point);
    const layer = props.pointLayers.find(({ id }) => id === feature?.source);
    if (feature && layer?.onPress) layer.onPress(feature.properties.id);
    else props.onPress?.(convertToPosition(lngLat.toArray()));
  });

  useEffect(() => {
    if (!map) return;
    let pressTime = 0;
    const subscriptions = [
      map.on("move", (event) => handleMove(event)),
      map.on("contextmenu", (event) => handleLongPress(event)),
      map.on("mousedown", ({ originalEvent }) => {
        pressTime = originalEvent.timeStamp;
      }),
      map.on("click", (event) => {
        const durationMs = event.originalEvent.timeStamp - pressTime;
        if (durationMs >= LONG_PRESS_DURATION_MS) handleLongPress(event);
        else handlePress(event);
      }),
    ];
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [map]);
}
