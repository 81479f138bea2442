import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import type { PremiumStatus } from "@/domain/account/account";
import type { LatestReading } from "@/domain/readings/reading";
import { encodeSnapshot, getSnapshotRef } from "@/functions/snapshots/snapshotStore";
import { storeSeries, storeStations } from "@/test/support/stations";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const CODE = "V271201001";
const POINT = { time: START_TIME - millisecondsInHour, value: 41.8 };
const LATEST_POINT = { ...POINT, hourChange: 12 };

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await storeStations([{ code: CODE }]);
});

function storeLatestReading(latestReading: LatestReading) {
  return getSnapshotRef("latestReadings").set(encodeSnapshot({ [CODE]: latestReading }));
}

async function fetchFavourite(status: PremiumStatus = "free") {
  const user = await server.createUser(status);
  await user.call("addFavourite", { stationCode: CODE });
  const [favourite] = await user.call("listFavourites", null);
  return favourite;
}

it("returns the station with its latest reading", async () => {
  await storeLatestReading({ flow: LATEST_POINT });

  expect(await fetchFavourite()).toMatchObject({
    station: { code: CODE, river: "L'Ain" },
    latestReading: { flow: LATEST_POINT },
  });
});

it("returns a station that has never reported", async () => {
  expect(await fetchFavourite()).toEqual(
    expect.objectContaining({ latestReading: {}, points: [] }),
  );
});

it("charts only the last 24 hours", async () => {
  await storeSeries(CODE, "flow", [
    { time: START_TIME - 25 * millisecondsInHour, value: 9 },
    POINT,
  ]);

  expect((await fetchFavourite()).points).toEqual([POINT]);
});

it("charts the height of a station without flow", async () => {
  await storeLatestReading({ height: LATEST_POINT });
  await storeSeries(CODE, "height", [POINT]);

  expect((await fetchFavourite()).points).toEqual([POINT]);
});

it("downsamples a day of 5-minute readings to fewer than 100 points", async () => {
  const points = range(288).map((index) => ({
    time: START_TIME - index * 5 * millisecondsInMinute,
    value: index,
  }));
  await storeSeries(CODE, "flow", points);

  expect((await fetchFavourite()).points.length).toBeLessThan(100);
});

it("includes the weather for a premium user", async () => {
  expect((await fetchFavourite("premium")).weather).toMatchObject({ tempC: 17, pressureHpa: 1016 });
});

it.each(["free", "lapsed"] as const)("omits the weather for a %s user", async (status) => {
  expect((await fetchFavourite(status)).weather).toBeNull();
});

it("returns the favourite without weather when the weather source fails", async () => {
  jest.spyOn(server.services.weatherSource, "getWeather").mockRejectedValue(new Error("Down"));

  expect(await fetchFavourite("premium")).toMatchObject({ station: { code: CODE }, weather: null });
});
