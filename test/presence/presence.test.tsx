import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { DEV_POSITION } from "@/dev/backend/config";
import type { PremiumStatus } from "@/domain/account/account";
import { ApiError } from "@/domain/api/ApiError";
import { getMapProps, listMapPoints } from "@/test/support/app/fakeMapView";
import { renderApp } from "@/test/support/app/renderApp";
import { buildAccount } from "@/test/support/app/sampleData";
import { NEARBY_POSITION } from "@/test/support/app/sampleDistress";

async function renderMap(visibleToOthers: boolean, status: PremiumStatus = "premium") {
  const app = await renderApp({
    path: "/map",
    status,
    handlers: {
      getAccount: () => ({ ...buildAccount(status), visibleToOthers }),
      setVisibility: () => null,
      reportPresence: () => null,
    },
  });
  await screen.findByLabelText("Your position");
  return app;
}

function getToggle() {
  return screen.getByLabelText("Visible to others");
}

/** `toBeChecked` recognises only the iOS switch. Android's names its value `on`. */
function getToggleValue() {
  const { value, on } = getToggle().props;
  return value ?? on;
}

it("sends only a rounded query while visibility is off", async () => {
  const app = await renderMap(false);

  await waitFor(() =>
    expect(app.listInputs("listNearbyUsers")).toEqual([{ lat: 46.048, lon: 5.339 }]),
  );
  expect(app.listInputs("reportPresence")).toEqual([]);
});

it("reports the position once visibility is turned on", async () => {
  const app = await renderMap(false);

  fireEvent(getToggle(), "valueChange", true);

  await waitFor(() => expect(app.listInputs("reportPresence")).toEqual([DEV_POSITION]));
});

it.each([
  { distanceMetres: 111, latitudeOffset: 0.001, expectedCount: 1 },
  { distanceMetres: 334, latitudeOffset: 0.003, expectedCount: 2 },
])(
  "has sent $expectedCount reports after moving $distanceMetres m",
  async ({ latitudeOffset, expectedCount }) => {
    const app = await renderMap(true);

    await app.setLocation({
      position: { ...DEV_POSITION, lat: DEV_POSITION.lat + latitudeOffset },
    });

    expect(app.listInputs("reportPresence")).toHaveLength(expectedCount);
  },
);

it("does not repeat a failed report at each position update", async () => {
  const app = await renderMap(true);
  const clockMock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
  app.handlers.reportPresence = () => Promise.reject(new ApiError("network", "Request failed"));

  await app.setLocation({ position: NEARBY_POSITION });
  await app.setLocation({ accuracyMetres: 5 });
  clockMock.mockRestore();

  expect(app.listInputs("reportPresence")).toEqual([DEV_POSITION, NEARBY_POSITION]);
});

it("stops reporting in the background", async () => {
  const app = await renderMap(true);

  await app.setForeground(false);
  await app.setLocation({ position: NEARBY_POSITION });

  expect(app.listInputs("reportPresence")).toEqual([DEV_POSITION]);
});

it("stops reporting on another tab", async () => {
  const app = await renderMap(true);

  await act(async () => router.navigate("/"));
  await app.setLocation({ position: NEARBY_POSITION });

  expect(app.listInputs("reportPresence")).toEqual([DEV_POSITION]);
});

it("reports nothing after a lapse", async () => {
  const app = await renderMap(true, "lapsed");

  expect(app.listInputs("reportPresence")).toEqual([]);
});

it("says that the user is still visible if turning visibility off fails", async () => {
  const app = await renderMap(true);
  await app.setOnline(false);

  fireEvent(getToggle(), "valueChange", false);

  expect(await screen.findByText(/^You are still visible/)).toBeVisible();
  await waitFor(() => expect(getToggleValue()).toBe(true));
});

describe("when the dots are 2 min old and their refresh fails", () => {
  const NOTICE_TEXT = /^Nearby users can't be loaded/;
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    const handlers = { listNearbyUsers: () => [NEARBY_POSITION] };
    app = await renderApp({ path: "/map", status: "premium", handlers });
    await waitFor(() => expect(listMapPoints("nearbyUsers")).toHaveLength(1));
    app.handlers.listNearbyUsers = () => Promise.reject(new ApiError("network", "Timed out"));
    await app.setForeground(false);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 120_000);
    await app.setForeground(true);
  });

  afterEach(() => jest.spyOn(Date, "now").mockRestore());

  it("shows a notice", async () => {
    expect(await screen.findByText(NOTICE_TEXT)).toBeVisible();
  });

  it("removes the 5 km circle", async () => {
    await screen.findByText(NOTICE_TEXT);

    expect(getMapProps().circles.map(({ id }) => id)).not.toContain("nearbyArea");
  });

  it("removes the notice after a successful refresh", async () => {
    await screen.findByText(NOTICE_TEXT);

    app.handlers.listNearbyUsers = () => [];

    await waitFor(() => expect(screen.queryByText(NOTICE_TEXT)).not.toBeOnTheScreen());
  });
});
