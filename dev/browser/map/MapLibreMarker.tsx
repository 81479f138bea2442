import type { Map as MapLibreMap } from "maplibre-gl";
import { type ReactElement, useEffect, useRef } from "react";

import type { MapMarker } from "@/services/map/MapViewProps";
import { MarkerContent } from "@/services/map/MarkerContent";

type MapLibreMarkerProps = { map: MapLibreMap; marker: MapMarker };

export function MapLibreMarker({ map, marker }: MapLibreMarkerProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const { lat, lon } = marker.position;

  useEffect(() => {
    function updateOffset(): void {
      const { x, y } = map.project([lon, lat]);
      elementRef.current?.style.setProperty("translate", `${x}px ${y}px`);
    }
    updateOffset();
    return map.on("move", updateOffset).unsubscribe;
  }, [map, lat, lon]);

  return (
    <div
      ref={elementRef}
      style={{
        position: "absolute",
        width: "max-content",
        transform: `translate(-50%, ${marker.anchor === "bottom" ? "-100%" : "-50%"})`,
        pointerEvents: marker.onPress ? "auto" : "none",
      }}
    >
      <MarkerContent marker={marker} />
    </div>
  );
}
