import { millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";
import { Timestamp } from "firebase-admin/firestore";
import { geohashForLocation } from "geofire-common";

import { createVisibleUser, offsetPosition } from "@/dev/seed/nearbyUsers";
import { setPremiumStatus } from "@/dev/seed/users";
import { roundPosition } from "@/domain/presence/presence";
import { getUserCollection } from "@/functions/firestore/users";
import { getGeohashRanges, getPresenceRef } from "@/functions/presence/presenceStore";
import { START_TIME, startTestServer } from "@/test/support/testServer";

/** 100 m north-east of the corner that the top-level geohash cells e, g, s and u share. */
const CENTER = { lat: 45.0006, lon: 0.0009 };
const NEARBY_POSITION = { lat: 45.01234, lon: 0.02678 };

async function startWithVisibleUser(position = NEARBY_POSITION) {
  const server = await startTestServer();
  const [viewer, visibleUser] = await Promise.all([
    server.createUser("premium"),
    createVisibleUser(server.services, position),
  ]);
  return { server, viewer, visibleUser };
}

describe("listNearbyUsers", () => {
  it("returns coordinates rounded to three decimals and no other field", async () => {
    const { viewer } = await startWithVisibleUser();

    expect(await viewer.call("listNearbyUsers", CENTER)).toEqual([{ lat: 45.012, lon: 0.027 }]);
  });

  it.each([
    { distanceMetres: 4_990, bearing: 180, expectedCount: 1 },
    { distanceMetres: 5_010, bearing: 180, expectedCount: 0 },
    { distanceMetres: 4_990, bearing: 270, expectedCount: 1 },
    { distanceMetres: 5_010, bearing: 270, expectedCount: 0 },
  ])(
    "returns $expectedCount dots at $distanceMetres m across the geohash edge at $bearing°",
    async ({ distanceMetres, bearing, expectedCount }) => {
      const dot = roundPosition(CENTER);
      const { viewer } = await startWithVisibleUser(dot);

      const dots = await viewer.call(
        "listNearbyUsers",
        offsetPosition(dot, distanceMetres, bearing),
      );

      expect(dots).toHaveLength(expectedCount);
    },
  );

  it.each([
    { exactLat: 45.0124, distanceMetres: 4_990, expectedCount: 1 },
    { exactLat: 45.0116, distanceMetres: 5_010, expectedCount: 0 },
  ])(
    "returns $expectedCount dots at $distanceMetres m when the exact position is across the 5 km boundary",
    async ({ exactLat, distanceMetres, expectedCount }) => {
      const dot = { lat: 45.012, lon: 0.027 };
      const { viewer } = await startWithVisibleUser({ ...dot, lat: exactLat });

      const dots = await viewer.call("listNearbyUsers", offsetPosition(dot, distanceMetres, 180));

      expect(dots).toHaveLength(expectedCount);
    },
  );

  it.each([
    { ageMs: 15 * millisecondsInMinute - 1, expectedCount: 1 },
    { ageMs: 15 * millisecondsInMinute, expectedCount: 0 },
  ])(
    "returns $expectedCount dots for a presence $ageMs ms old",
    async ({ ageMs, expectedCount }) => {
      const { server, viewer } = await startWithVisibleUser();

      server.advanceClock(ageMs);

      expect(await viewer.call("listNearbyUsers", CENTER)).toHaveLength(expectedCount);
    },
  );

  it("omits the caller", async () => {
    const { visibleUser } = await startWithVisibleUser();

    expect(await visibleUser.call("listNearbyUsers", CENTER)).toEqual([]);
  });

  it("refuses the 61st query in 10 minutes", async () => {
    const { viewer } = await startWithVisibleUser();
    await getUserCollection(viewer.id, "rateLimits")
      .doc("listNearbyUsers")
      .set({ count: 59, expireAt: Timestamp.fromMillis(START_TIME + millisecondsInMinute) });
    await viewer.call("listNearbyUsers", CENTER);

    const result = viewer.call("listNearbyUsers", CENTER);

    await expect(result).rejects.toMatchObject({ reason: "rate-limited" });
  });
});

describe("setVisibility", () => {
  it("hides the dot at once when turned off", async () => {
    const { viewer, visibleUser } = await startWithVisibleUser();

    await visibleUser.call("setVisibility", { visibleToOthers: false });

    expect(await viewer.call("listNearbyUsers", CENTER)).toEqual([]);
  });

  it("does not reveal the previous position when turned on again", async () => {
    const { viewer, visibleUser } = await startWithVisibleUser();
    await visibleUser.call("setVisibility", { visibleToOthers: false });

    await visibleUser.call("setVisibility", { visibleToOthers: true });

    expect(await viewer.call("listNearbyUsers", CENTER)).toEqual([]);
  });

  it("lets a lapsed user turn it off", async () => {
    const { visibleUser } = await startWithVisibleUser();
    await setPremiumStatus(visibleUser.id, "lapsed", START_TIME);

    await visibleUser.call("setVisibility", { visibleToOthers: false });

    expect(await visibleUser.call("getAccount", null)).toMatchObject({ visibleToOthers: false });
  });

  it("requires premium to turn it on", async () => {
    const server = await startTestServer();
    const user = await server.createUser("free");

    const result = user.call("setVisibility", { visibleToOthers: true });

    await expect(result).rejects.toMatchObject({ reason: "premium-required" });
  });
});

describe("reportPresence", () => {
  it("stores nothing while visibility is off", async () => {
    const server = await startTestServer();
    const user = await server.createUser("premium");

    await user.call("reportPresence", CENTER);

    expect((await getPresenceRef(user.id).get()).exists).toBe(false);
  });

  it("replaces the previous position", async () => {
    const { viewer, visibleUser } = await startWithVisibleUser();

    await visibleUser.call("reportPresence", { lat: 45.02, lon: 0.01 });

    expect(await viewer.call("listNearbyUsers", CENTER)).toEqual([{ lat: 45.02, lon: 0.01 }]);
  });
});

describe("getGeohashRanges", () => {
  it("covers every position at 5 km with exactly one range", () => {
    const centers = fc.record({
      lat: fc.integer({ min: -22e4, max: 52e4 }).map((value) => value / 1e4),
      lon: fc.integer({ min: -62e4, max: 56e4 }).map((value) => value / 1e4),
    });

    fc.assert(
      fc.property(centers, fc.integer({ min: 0, max: 359 }), (center, bearing) => {
        const { lat, lon } = offsetPosition(center, 5_000, bearing);
        const geohash = geohashForLocation([lat, lon]);

        const ranges = getGeohashRanges(center);

        expect(ranges.filter(([start, end]) => geohash >= start && geohash < end)).toHaveLength(1);
      }),
    );
  });
});
