import type { LayerSpecification, StyleSpecification } from "maplibre-gl";

import { buildStyleJson } from "@/services/map/baseStyle";
import { buildCircleFeature, buildPointFeatures } from "@/services/map/geoJson";
import { CIRCLE_LINE_STYLE, CIRCLE_OPACITIES, POINT_STYLE } from "@/services/map/layerStyles";
import type { MapCircle, MapViewProps, PointLayer } from "@/services/map/MapViewProps";

function buildCircleLayers({ id, color, variant }: MapCircle): LayerSpecification[] {
  return [
    {
      id: `${id}-fill`,
      source: id,
      type: "fill",
      paint: { "fill-color": color, "fill-opacity": CIRCLE_OPACITIES[variant].fill },
    },
    {
      id: `${id}-line`,
      source: id,
      type: "line",
      paint: {
        "line-color": color,
        "line-opacity": CIRCLE_OPACITIES[variant].line,
        "line-width": CIRCLE_LINE_STYLE.width,
        "line-dasharray": CIRCLE_LINE_STYLE.dashPattern,
      },
    },
  ];
}

function buildPointLayer({ id, color, outlineColor }: PointLayer): LayerSpecification {
  return {
    id,
    source: id,
    type: "circle",
    paint: {
      "circle-color": color,
      "circle-radius": POINT_STYLE.radius,
      "circle-stroke-color": outlineColor,
      "circle-stroke-width": POINT_STYLE.outlineWidth,
    },
  };
}

/** Returns the phone's base style with the circles and point layers added. */
export function buildMapLibreStyle(props: MapViewProps): StyleSpecification {
  const style: StyleSpecification = JSON.parse(buildStyleJson(props));
  for (const circle of props.circles) {
    style.sources[circle.id] = { type: "geojson", data: buildCircleFeature(circle) };
    style.layers.push(...buildCircleLayers(circle));
  }
  for (const layer of props.pointLayers) {
    style.sources[layer.id] = { type: "geojson", data: buildPointFeatures(layer.points) };
    style.layers.push(buildPointLayer(layer));
  }
  return style;
}
