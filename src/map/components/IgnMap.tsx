import { throttle } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { MapScale } from "@/map/components/MapScale";
import { MapUnavailable } from "@/map/components/MapUnavailable";
import { selectVisibleLabels } from "@/map/labels";
import { mapPreferences } from "@/map/mapPreferences";
import { fitCamera, type MapRegion } from "@/map/region";
import { useServices } from "@/services/AppServices";
import type { MapCamera, MapMarker, MapViewProps } from "@/services/map/MapViewProps";
import { useStore } from "@/storage/useStore";
import { defineThemedStyles, SCREEN_PADDING, useColors, useIsDark } from "@/ui/theme";

/** How often the scale and the labels follow a moving camera. */
const CAMERA_THROTTLE_MS = 150;
/** Puts Mapbox's logo above the scale. On the right, the SOS button's status would cover it. */
const LOGO_OFFSET = 34;

type ViewProps = Pick<
  MapViewProps,
  "cameraRevision" | "circles" | "isInteractive" | "onLongPress" | "onPress" | "pointLayers"
>;

export type IgnMapProps = Partial<ViewProps> & {
  /** The camera moves when a value of `region` changes. */
  region: MapRegion;
  /** The padding around `region`, in points. */
  regionPadding?: number;
  markers: readonly MapMarker[];
  /** Markers that are hidden where they would overlap an earlier one. */
  labels?: readonly MapMarker[];
  /** Without it, the map fills its parent. */
  height?: number;
  /** The distance from the map's edges to the scale and the credits, in points. */
  insets?: { left: number; bottom: number };
};

/** The IGN map in the app's theme, with a scale and the credit that IGN's licence requires. */
export function IgnMap({
  region,
  regionPadding = SCREEN_PADDING,
  cameraRevision = 0,
  markers,
  labels = [],
  circles = [],
  pointLayers = [],
  isInteractive = true,
  height,
  insets = { left: 10, bottom: 10 },
  onPress,
  onLongPress,
}: IgnMapProps): ReactNode {
  const { MapView } = useServices();
  const colors = useColors();
  const isDark = useIsDark();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { baseLayer } = useStore(mapPreferences);
  const [movedCamera, setMovedCamera] = useState<MapCamera>();
  const [handleCameraChange] = useState(() => throttle(setMovedCamera, CAMERA_THROTTLE_MS));

  const size = { width: windowSize.width, height: height ?? windowSize.height };
  const targetCamera = fitCamera(region, size, regionPadding);
  const camera = movedCamera ?? targetCamera;

  return (
    <View style={[styles.background, height === undefined ? styles.fill : { height }]}>
      {MapView ? (
        <>
          <MapView
            camera={targetCamera}
            cameraRevision={cameraRevision}
            baseLayer={baseLayer}
            backgroundColor={colors.mapBackground}
            isDimmed={isDark}
            isInteractive={isInteractive}
            logoInsets={{ ...insets, bottom: insets.bottom + LOGO_OFFSET }}
            circles={circles}
            pointLayers={pointLayers}
            markers={[
              ...selectVisibleLabels(labels, camera, size),
              ...markers.map((marker) => ({ ...marker, isOnTop: true })),
            ]}
            onCameraChange={handleCameraChange}
            onPress={onPress}
            onLongPress={onLongPress}
          />
          <View style={[styles.scale, insets]}>
            <MapScale camera={camera} />
          </View>
        </>
      ) : (
        <MapUnavailable />
      )}
    </View>
  );
}

const useStyles = defineThemedStyles((colors) => ({
  background: { backgroundColor: colors.mapBackground },
  fill: { flex: 1 },
  scale: { position: "absolute", pointerEvents: "none" },
}));
