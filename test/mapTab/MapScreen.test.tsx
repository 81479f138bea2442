import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { DEV_POSITION } from "@/dev/backend/config";
import { getLocationWatcherCount, locationModule } from "@/test/support/app/fakeLocation";
import { getMapProps } from "@/test/support/app/fakeMapView";
import { buildFavourite } from "@/test/support/app/favourites";
import { renderApp } from "@/test/support/app/renderApp";
import { AIN, buildLatestPoint } from "@/test/support/app/sampleData";

const OLD_BRIDGE = { id: "exit-1", label: "Old bridge", lat: 46.0305, lon: 5.3215, createdAt: 0 };
const CAR_PARK = { id: "exit-2", label: "Car park", lat: 46.0672, lon: 5.3668, createdAt: 1 };

function renderMapTab(options: Parameters<typeof renderApp>[0] = {}) {
  const handlers = {
    listExitPoints: () => [OLD_BRIDGE, CAR_PARK],
    listFavourites: () => [buildFavourite(AIN)],
    ...options.handlers,
  };
  return renderApp({ path: "/map", status: "premium", ...options, handlers });
}

async function renderLocatedMapTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderMapTab(options);
  await screen.findByLabelText("Your position");
  await waitFor(() => expect(getMapProps().camera.center).toEqual(DEV_POSITION));
  return app;
}

describe("access", () => {
  it.each([undefined, "free", "premium", "lapsed"] as const)(
    "shows the SOS button when the status is %s",
    async (status) => {
      await renderMapTab({ status });

      await waitFor(() => expect(screen.getByRole("button", { name: "SOS" })).toBeVisible());
    },
  );

  it("offers Premium to a free user without starting the GPS", async () => {
    await renderMapTab({ status: "free" });

    expect(await screen.findByText("See Premium")).toBeVisible();
    expect(getLocationWatcherCount()).toBe(0);
  });

  it("keeps exit points on the map after a lapse", async () => {
    await renderMapTab({ status: "lapsed" });

    expect(await screen.findByLabelText("Exit point: Old bridge")).toBeVisible();
  });

  it("offers no way to add an exit point after a lapse", async () => {
    await renderMapTab({ status: "lapsed" });
    await screen.findByText("Your Premium has ended. The map is read-only.");

    expect(getMapProps().onLongPress).toBeUndefined();
    expect(screen.queryByLabelText("Add an exit point here")).toBeNull();
  });
});

describe("camera", () => {
  it("does not move while the user walks", async () => {
    const app = await renderLocatedMapTab();

    await app.setLocation({ position: CAR_PARK });

    expect(getMapProps().camera.center).toEqual(DEV_POSITION);
  });

  it("follows the user after more than 5 km", async () => {
    const app = await renderLocatedMapTab();

    await app.setLocation({ position: { lat: 46.2, lon: 5.4 } });

    expect(getMapProps().camera.center).toEqual({ lat: 46.2, lon: 5.4 });
  });

  it("recentres on request, even if the user has not moved", async () => {
    await renderLocatedMapTab();
    const { cameraRevision } = getMapProps();

    fireEvent.press(screen.getByLabelText("Centre on my position"));

    await waitFor(() => expect(getMapProps().cameraRevision).toBe(cameraRevision + 1));
  });

  it("shows an exit point when location is denied", async () => {
    await renderMapTab({ location: { permission: "denied" } });
    await screen.findByText("2 saved");

    expect(getMapProps().camera.center).toEqual({ lat: OLD_BRIDGE.lat, lon: OLD_BRIDGE.lon });
  });
});

describe("content", () => {
  it("draws the 5 km circle around the user", async () => {
    await renderLocatedMapTab();

    expect(getMapProps().circles[0]).toMatchObject({ center: DEV_POSITION, radiusMetres: 5000 });
  });

  it("shows the distance and bearing of the nearest exit point", async () => {
    await renderMapTab();

    expect(await screen.findByText("Nearest exit · 2.4 km SW")).toBeVisible();
  });

  it("changes the nearest exit point as the user moves", async () => {
    const app = await renderLocatedMapTab();

    await app.setLocation({ position: { lat: 46.0645, lon: CAR_PARK.lon } });

    expect(await screen.findByText("Nearest exit · 301 m N")).toBeVisible();
  });

  it("gives no bearing to an exit point at the user's position", async () => {
    await renderMapTab({ location: { position: CAR_PARK } });

    expect(await screen.findByText("Nearest exit · 0 m")).toBeVisible();
  });

  it("opens a favourite station from its flow label", async () => {
    const app = await renderLocatedMapTab();

    fireEvent.press(await screen.findByLabelText(/Pont-d'Ain, 41.8 m³\/s$/));

    await waitFor(() => expect(app.getPathname()).toBe(`/station/${AIN.code}`));
  });

  it("marks a flow older than 2 h as stale", async () => {
    const listFavourites = () => [
      { ...buildFavourite(AIN), latestReading: { flow: buildLatestPoint(41.8, 121) } },
    ];

    await renderLocatedMapTab({ handlers: { listFavourites } });

    expect(await screen.findByLabelText(/41.8 m³\/s, Stale$/)).toBeVisible();
  });

  it("remembers the aerial layer after a restart", async () => {
    const app = await renderMapTab();
    fireEvent.press(await screen.findByLabelText("Show aerial photos"));
    await screen.findByLabelText("Show the IGN plan");

    await app.restartApp({ path: "/map" });

    await waitFor(() => expect(getMapProps().baseLayer).toBe("aerial"));
  });

  it("still shows the nearest exit point without a Mapbox token", async () => {
    await renderMapTab({ services: { MapView: null } });

    expect(await screen.findByText("Map unavailable")).toBeVisible();
    expect(await screen.findByText("Nearest exit · 2.4 km SW")).toBeVisible();
  });
});

describe("location", () => {
  it.each([
    ["denied", { permission: "denied" }, /^Allow location/],
    ["approximate", { accuracyMetres: 2000 }, /^Your position is approximate/],
    ["not found", { position: null }, /^Your position can't be found/],
  ] as const)("explains a position that is %s", async (_case, location, expectedText) => {
    await renderMapTab({ location });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("shows the user once the permission is granted", async () => {
    await renderMapTab({ location: { permission: "undetermined" } });

    fireEvent.press(await screen.findByText("Allow"));

    expect(await screen.findByLabelText("Your position")).toBeVisible();
  });

  it("gives the age of a position that has stopped updating", async () => {
    jest.spyOn(locationModule, "getCurrentPositionAsync").mockResolvedValueOnce({
      coords: { latitude: DEV_POSITION.lat, longitude: DEV_POSITION.lon, accuracy: 8 },
      timestamp: Date.now() - 5.5 * millisecondsInMinute,
    });

    await renderMapTab();

    expect(await screen.findByText("Your position was last found 5 min ago.")).toBeVisible();
  });

  it.each(["getCurrentPositionAsync", "watchPositionAsync"] as const)(
    "disables Android's settings dialog in %s",
    async (methodName) => {
      const method = jest.spyOn(locationModule, methodName);

      await renderLocatedMapTab();

      expect(method.mock.calls[0][0]).toMatchObject({ mayShowUserSettingsDialog: false });
    },
  );

  it("stops the GPS in the background", async () => {
    const app = await renderLocatedMapTab();

    await app.setForeground(false);

    await waitFor(() => expect(getLocationWatcherCount()).toBe(0));
  });
});
