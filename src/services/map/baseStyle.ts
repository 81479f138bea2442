import type { BaseLayer, MapViewProps } from "@/services/map/MapViewProps";

export const MIN_ZOOM = 2;
/** IGN's last level, 19, in 256 px tiles. */
export const MAX_ZOOM = 18;

const IGN_LAYERS: Record<BaseLayer, { name: string; format: string }> = {
  plan: { name: "GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2", format: "image/png" },
  aerial: { name: "ORTHOIMAGERY.ORTHOPHOTOS", format: "image/jpeg" },
};

const DIMMED_BRIGHTNESS = 0.65;

function buildTileUrl(baseLayer: BaseLayer): string {
  const { name, format } = IGN_LAYERS[baseLayer];
  return (
    "https://data.geopf.fr/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0" +
    `&LAYER=${name}&STYLE=normal&FORMAT=${format}` +
    "&TILEMATRIXSET=PM_0_19&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}"
  );
}

/** Returns a Mapbox style with IGN tiles on a plain background. It loads without a network. */
export function buildStyleJson({
  baseLayer,
  backgroundColor,
  isDimmed,
}: Pick<MapViewProps, "baseLayer" | "backgroundColor" | "isDimmed">): string {
  return JSON.stringify({
    version: 8,
    sources: {
      ign: {
        type: "raster",
        tiles: [buildTileUrl(baseLayer)],
        tileSize: 256,
        maxzoom: MAX_ZOOM + 1,
        attribution: '<a href="https://www.ign.fr/">© IGN</a>',
      },
    },
    layers: [
      { id: "background", type: "background", paint: { "background-color": backgroundColor } },
      {
        id: "ign",
        type: "raster",
        source: "ign",
        paint: { "raster-brightness-max": isDimmed ? DIMMED_BRIGHTNESS : 1 },
      },
    ],
  });
}
