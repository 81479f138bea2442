import { screen } from "@testing-library/react-native";
import { View } from "react-native";

import type { MapViewProps } from "@/services/map/MapViewProps";
import { MarkerContent } from "@/services/map/MarkerContent";

/** Renders the markers. `fireEvent(await findMap(), "longPress", position)` presses the map. */
export function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <>
      <View testID="map" {...props} />
      {markers.map((marker) => (
        <MarkerContent key={marker.id} marker={marker} />
      ))}
    </>
  );
}

export function findMap() {
  return screen.findByTestId("map");
}

export function getMapProps(): Omit<MapViewProps, "markers"> {
  return screen.getByTestId("map").props;
}

export function listMapPoints(layerId: string) {
  return getMapProps().pointLayers.find(({ id }) => id === layerId)?.points;
}
