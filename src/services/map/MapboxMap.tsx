import { MapView } from "@rnmapbox/maps";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { buildStyleJson } from "@/services/map/baseStyle";
import { convertToPosition } from "@/services/map/geoJson";
import { MapboxCamera } from "@/services/map/MapboxCamera";
import { MapboxCircle, MapboxMarker, MapboxPointLayer } from "@/services/map/MapboxLayers";
import type { MapViewProps } from "@/services/map/MapViewProps";

const LOGO_WIDTH = 88;

export function MapboxMap(props: MapViewProps): ReactElement {
  const { isInteractive, logoInsets, onCameraChange, onPress, onLongPress } = props;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={buildStyleJson(props)}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms require its logo and attribution button.
      logoPosition={logoInsets}
      attributionPosition={{ ...logoInsets, left: logoInsets.left + LOGO_WIDTH }}
      // On Android, a SurfaceView ignores rounded corners and a parent ScrollView takes the drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      onCameraChanged={({ properties: { center, zoom } }) =>
        onCameraChange({ center: convertToPosition(center), zoom })
      }
      onPress={({ geometry }) => onPress?.(convertToPosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(convertToPosition(geometry.coordinates))}
    >
      <MapboxCamera camera={props.camera} cameraRevision={props.cameraRevision} />
      {props.circles.map((circle) => (
        <MapboxCircle key={circle.id} circle={circle} />
      ))}
      {props.pointLayers.map((layer) => (
        <MapboxPointLayer key={layer.id} layer={layer} />
      ))}
      {props.markers.map((marker) => (
        <MapboxMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
