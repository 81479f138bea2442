import "@rnmapbox/maps/setup-jest";

import { MapView, MarkerView, ShapeSource } from "@rnmapbox/maps";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { NativeModules, PixelRatio, Platform, Text, View } from "react-native";

import { getDistanceMetres } from "@/domain/geo/position";
import { createMapboxView } from "@/services/map/createMapboxView";
import type { MapViewProps } from "@/services/map/MapViewProps";

// The mock that the package ships lacks this constant of the native module.
NativeModules.RNMBXModule.EventTypes.CameraChanged = "camerachanged";

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
const { updateCameraStop } = NativeModules.RNMBXCameraModule;

const POSITION = { lat: 46.04812, lon: 5.33905 };
const COORDINATES = [5.33905, 46.04812];
const POINT_LAYER = { id: "catches", points: [], color: "#000000", outlineColor: "#FFFFFF" };

const DEFAULT_PROPS: MapViewProps = {
  camera: { center: POSITION, zoom: 11 },
  cameraRevision: 0,
  baseLayer: "plan",
  backgroundColor: "#E8ECE3",
  isDimmed: false,
  isInteractive: true,
  logoInsets: { left: 0, bottom: 0 },
  circles: [],
  pointLayers: [],
  markers: [],
  onCameraChange: jest.fn(),
};

async function renderMap(props: Partial<MapViewProps> = {}) {
  const MapboxView = createMapboxView("pk.test");
  await renderAsync(<MapboxView {...DEFAULT_PROPS} {...props} />);
  // Mapbox mounts its native view and children after the first layout.
  fireEvent(screen.UNSAFE_getByType(View), "layout", {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
  return (newProps: Partial<MapViewProps>) =>
    screen.rerenderAsync(<MapboxView {...DEFAULT_PROPS} {...newProps} />);
}

function getStyle() {
  return JSON.parse(screen.UNSAFE_getByType(MapView).props.styleJSON);
}

function emitNativeEvent(viewName: string, eventName: string, payload: object) {
  fireEvent(screen.UNSAFE_getByType(viewName), eventName, {
    nativeEvent: { payload: JSON.stringify(payload) },
  });
}

it("mounts no map until Mapbox has the token", async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => undefined));
  const MapboxView = createMapboxView("pk.test");

  await renderAsync(<MapboxView {...DEFAULT_PROPS} />, { wrapper: View });

  expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it("turns telemetry off", async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it.each([
  ["plan", "LAYER=GEOGRAPHICALGRIDSYSTEMS.PLANIGNV2&STYLE=normal&FORMAT=image/png"],
  ["aerial", "LAYER=ORTHOIMAGERY.ORTHOPHOTOS&STYLE=normal&FORMAT=image/jpeg"],
] as const)("requests the IGN tiles of the %s layer", async (baseLayer, expectedQuery) => {
  await renderMap({ baseLayer });

  expect(getStyle().sources.ign.tiles).toEqual([expect.stringContaining(expectedQuery)]);
});

it("draws a plain background under the tiles", async () => {
  await renderMap();

  expect(getStyle().layers[0].paint).toEqual({ "background-color": "#E8ECE3" });
});

it("reports a long press as a position", async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });

  emitNativeEvent("RNMBXMapView", "longPress", { geometry: { coordinates: COORDINATES } });

  expect(onLongPress).toHaveBeenCalledWith(POSITION);
});

it("reports a camera movement", async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  emitNativeEvent("RNMBXMapView", "cameraChanged", {
    properties: { center: COORDINATES, zoom: 9 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: POSITION, zoom: 9 });
});

it("does not move the camera when it receives an equal one", async () => {
  const updateProps = await renderMap();
  updateCameraStop.mockClear();

  await updateProps({ camera: { center: { ...POSITION }, zoom: 11 } });

  expect(updateCameraStop).not.toHaveBeenCalled();
});

it("returns to the camera when the revision changes", async () => {
  const updateProps = await renderMap();
  updateCameraStop.mockClear();

  await updateProps({ cameraRevision: 1 });

  expect(updateCameraStop).toHaveBeenCalledTimes(1);
});

it("makes a marker with onPress a labelled button", async () => {
  const onPress = jest.fn();
  const content = <Text>Old bridge</Text>;
  await renderMap({
    markers: [{ id: "exit", position: POSITION, content, accessibilityLabel: "Exit", onPress }],
  });

  fireEvent.press(screen.getByRole("button", { name: "Exit" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("draws 2,000 points from one source, without marker views", async () => {
  const points = range(2000).map((index) => ({ ...POSITION, id: String(index) }));

  await renderMap({ pointLayers: [{ ...POINT_LAYER, points }] });

  expect(screen.UNSAFE_getByType(ShapeSource).props.shape.features).toHaveLength(2000);
  expect(screen.UNSAFE_queryAllByType(MarkerView)).toEqual([]);
});

it("reports the ID of a pressed point", async () => {
  const onPress = jest.fn();
  const points = [{ ...POSITION, id: "catch-1" }];
  await renderMap({ pointLayers: [{ ...POINT_LAYER, points, onPress }] });
  const { features } = screen.UNSAFE_getByType(ShapeSource).props.shape;

  emitNativeEvent("RNMBXShapeSource", "mapboxShapeSourcePress", { features });

  expect(onPress).toHaveBeenCalledWith("catch-1");
});

it("gives points a 44 pt hitbox in the platform's unit", async () => {
  await renderMap({ pointLayers: [{ ...POINT_LAYER, onPress: jest.fn() }] });

  const size = Platform.select({ ios: 44, android: 44 * PixelRatio.get() });
  expect(screen.UNSAFE_getByType(ShapeSource).props.hitbox).toEqual({ width: size, height: size });
});

it("draws a circle at its radius on the ground", async () => {
  await renderMap({
    circles: [
      { id: "area", center: POSITION, radiusMetres: 5000, color: "red", variant: "dashed" },
    ],
  });

  const [[[lon, lat]]] = screen.UNSAFE_getByType(ShapeSource).props.shape.geometry.coordinates;

  expect(getDistanceMetres(POSITION, { lat, lon }) / 1000).toBeCloseTo(5, 1);
});
