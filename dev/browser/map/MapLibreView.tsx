import "maplibre-gl/dist/maplibre-gl.css";

import { Map as MapLibreMap } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";

import { MapLibreMarker } from "@/dev/browser/map/MapLibreMarker";
import { buildMapLibreStyle } from "@/dev/browser/map/mapLibreStyle";
import { useMapLibreEvents } from "@/dev/browser/map/useMapLibreEvents";
import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/baseStyle";
import type { MapViewProps } from "@/services/map/MapViewProps";

/** The browser preview's map view. @rnmapbox/maps has no sources or layers on the web. */
export function MapLibreView(props: MapViewProps): ReactElement {
  const { center, zoom } = props.camera;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const style = buildMapLibreStyle(props);

  const createMap = useEffectEvent(
    (container: HTMLDivElement) =>
      new MapLibreMap({
        container,
        style,
        center,
        zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        interactive: props.isInteractive,
        dragRotate: false,
        attributionControl: false,
      }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current);
    newMap.once("style.load", () => setMap(newMap));
    newMap.on("error", (event) => {
      // A failed tile leaves the plain background, as on the phone.
      if (!("tile" in event)) console.error(event.error);
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  useEffect(() => {
    // An animation ends off centre if it starts while another screen hides the map.
    map?.jumpTo({ center: [center.lon, center.lat], zoom });
  }, [map, center.lat, center.lon, zoom, props.cameraRevision]);

  useMapLibreEvents(map, props);

  return (
    <div style={{ position: "absolute", inset: 0, overflow: "hidden" }}>
      <div ref={containerRef} style={{ position: "absolute", inset: 0 }} />
      {map &&
        props.markers.map((marker) => <MapLibreMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
