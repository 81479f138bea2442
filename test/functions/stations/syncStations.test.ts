import { millisecondsInDay } from "date-fns/constants";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { isReadingStale } from "@/domain/readings/reading";
import { readSnapshot } from "@/functions/snapshots/snapshotStore";
import { findStation, readStations, requireStation } from "@/functions/stations/catalogue";
import { readLatestReading } from "@/test/support/feed";
import { storeStations } from "@/test/support/stations";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const { ain, closed, silent, stale, stopped } = STATION_CODES;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

it("stores the stations of the referentiel", async () => {
  await server.runSchedule("syncStations");

  expect(await findStation(stale)).toEqual({
    code: stale,
    river: "Le Suran",
    name: "Germagnat · Lasserra",
    departmentCode: "01",
    lat: 46.3046,
    lon: 5.444,
    active: true,
  });
});

it("updates a station whose name changed", async () => {
  await storeStations([{ code: ain, name: "Ancien nom" }]);

  await server.runSchedule("syncStations");

  expect(await findStation(ain)).toMatchObject({ name: "Pont-d'Ain" });
});

it("keeps a station that the referentiel omits", async () => {
  const [station] = await storeStations([{ code: "A000000001" }]);

  await server.runSchedule("syncStations");

  expect(await readStations()).toContainEqual(station);
});

it("keeps a department that comes back null", async () => {
  const stations = await storeStations([{ code: ain, departmentCode: "01" }]);
  jest
    .spyOn(server.services.hubeau, "fetchStations")
    .mockResolvedValue(stations.map((station) => ({ ...station, departmentCode: null })));

  await server.runSchedule("syncStations");

  expect(await findStation(ain)).toMatchObject({ departmentCode: "01" });
});

it.each(["empty", "html"] as const)("fails without a change on an %s response", async (kind) => {
  const stations = await storeStations([{ code: ain }]);
  server.hubeau.setOutage(kind);

  await expect(server.runSchedule("syncStations")).rejects.toMatchObject({
    reason: "service-unavailable",
  });

  expect(await readStations()).toEqual(stations);
});

it("finds the last reading of a station that stopped three days ago", async () => {
  await server.runSchedule("syncStations");

  expect((await readLatestReading(stopped))?.flow?.time).toBe(START_TIME - 3 * millisecondsInDay);
});

it("has the poll follow a station that reports although it is marked as closed", async () => {
  await server.runSchedule("syncStations");

  await server.runSchedule("pollReadings");

  const readingTime = (await readLatestReading(closed))?.flow?.time ?? 0;
  expect(isReadingStale(readingTime, START_TIME)).toBe(false);
});

it("does not list a station that has never reported", async () => {
  await server.runSchedule("syncStations");

  const listedStations = (await readSnapshot("reportingStations")) ?? [];
  const otherStations = (await readStations()).filter(({ code }) => code !== silent);
  expect(listedStations).toEqual(otherStations);
});

it("rejects the lookup of an unknown station", async () => {
  await expect(requireStation("A000000001")).rejects.toMatchObject({ reason: "not-found" });
});
