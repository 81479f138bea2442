import type { ReactElement } from "react";

import type { Position } from "@/domain/geo/position";

export type BaseLayer = "plan" | "aerial";

/** `zoom` is in 512 pt tiles: at zoom 0, the equator is 512 pt long. */
export type MapCamera = { center: Position; zoom: number };

/** A React view at a position. Each is a native view, so a map holds a few dozen at most. */
export type MapMarker = {
  id: string;
  position: Position;
  content: ReactElement;
  accessibilityLabel: string;
  /** The part of `content` that lies on `position`. Defaults to "center". */
  anchor?: "center" | "bottom";
  /** Keeps the marker above the others, which Mapbox stacks in the order they were mounted. */
  isOnTop?: boolean;
  onPress?: () => void;
};

export type MapPoint = Position & { id: string };

/** Dots that the GPU draws, so a layer can hold thousands. Screen readers do not reach them. */
export type PointLayer = {
  id: string;
  points: readonly MapPoint[];
  color: string;
  outlineColor: string;
  onPress?: (pointId: string) => void;
};

export type MapCircle = {
  id: string;
  center: Position;
  radiusMetres: number;
  color: string;
  variant: "dashed" | "filled";
};

/** The props of a north-up map that fills its parent. */
export type MapViewProps = {
  /** The map moves here when a value of `camera` or `cameraRevision` changes. */
  camera: MapCamera;
  /** Incremented to return to an unchanged `camera` after the user has panned. */
  cameraRevision: number;
  baseLayer: BaseLayer;
  /** Shown where no tile has loaded. */
  backgroundColor: string;
  /** Darkens the tiles, for the dark theme. */
  isDimmed: boolean;
  isInteractive: boolean;
  /** The distance in points from the map's edges to the renderer's logo. */
  logoInsets: { left: number; bottom: number };
  circles: readonly MapCircle[];
  pointLayers: readonly PointLayer[];
  markers: readonly MapMarker[];
  /** Called on every frame of a movement. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
};
