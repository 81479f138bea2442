import { CircleLayer, FillLayer, LineLayer, MarkerView, ShapeSource } from "@rnmapbox/maps";
import type { ReactElement } from "react";
import { PixelRatio, Platform } from "react-native";

import {
  buildCircleFeature,
  buildPointFeatures,
  convertToCoordinates,
} from "@/services/map/geoJson";
import { CIRCLE_LINE_STYLE, CIRCLE_OPACITIES, POINT_STYLE } from "@/services/map/layerStyles";
import type { MapCircle, MapMarker, PointLayer } from "@/services/map/MapViewProps";
import { MarkerContent } from "@/services/map/MarkerContent";

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

/** 44 pt. Android reads the hitbox in physical pixels. */
const HITBOX_SIZE = Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(44) : 44;

export function MapboxCircle({ circle }: { circle: MapCircle }): ReactElement {
  const { id, color, variant } = circle;
  return (
    <ShapeSource id={id} shape={buildCircleFeature(circle)}>
      <FillLayer
        id={`${id}-fill`}
        style={{ fillColor: color, fillOpacity: CIRCLE_OPACITIES[variant].fill }}
      />
      <LineLayer
        id={`${id}-line`}
        style={{
          lineColor: color,
          lineOpacity: CIRCLE_OPACITIES[variant].line,
          lineWidth: CIRCLE_LINE_STYLE.width,
          lineDasharray: CIRCLE_LINE_STYLE.dashPattern,
        }}
      />
    </ShapeSource>
  );
}

export function MapboxPointLayer({ layer }: { layer: PointLayer }): ReactElement {
  const { id, points, color, outlineColor, onPress } = layer;
  return (
    <ShapeSource
      id={id}
      shape={buildPointFeatures(points)}
      hitbox={{ width: HITBOX_SIZE, height: HITBOX_SIZE }}
      onPress={onPress && (({ features }) => onPress(features[0]?.properties?.id))}
    >
      <CircleLayer
        id={`${id}-points`}
        style={{
          circleColor: color,
          circleRadius: POINT_STYLE.radius,
          circleStrokeColor: outlineColor,
          circleStrokeWidth: POINT_STYLE.outlineWidth,
        }}
      />
    </ShapeSource>
  );
}

export function MapboxMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <MarkerView
      allowOverlap
      isSelected={marker.isOnTop}
      anchor={ANCHOR_POINTS[marker.anchor ?? "center"]}
      coordinate={convertToCoordinates(marker.position)}
      pointerEvents={marker.onPress ? "auto" : "none"}
    >
      <MarkerContent marker={marker} />
    </MarkerView>
  );
}
