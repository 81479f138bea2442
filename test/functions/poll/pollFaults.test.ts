import { millisecondsInDay, millisecondsInHour, minutesInDay } from "date-fns/constants";
import { range } from "es-toolkit";
import { getFirestore, WriteBatch } from "firebase-admin/firestore";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import {
  buildPoint,
  readLatestReading,
  readStoredFlow,
  shortenNextTimeout,
} from "@/test/support/feed";
import { storeStations } from "@/test/support/stations";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const { ain, stale } = STATION_CODES;
const STORED_POINT = buildPoint(0, 5);
const NEW_POINT = buildPoint(30, 6);

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await storeStations([{ code: ain }]);
  server.hubeau.setSeries(ain, "flow", [STORED_POINT, NEW_POINT]);
  await server.runSchedule("pollReadings");
  server.advanceClock(millisecondsInHour);
});

function listLoggedEvents() {
  return server.listLogEntries().map(({ event }) => event);
}

describe("when Hub'Eau fails", () => {
  it.each(["error", "unavailable", "html", "empty"] as const)(
    "keeps the last reading during an outage of kind %s",
    async (kind) => {
      server.hubeau.setOutage(kind);

      await server.runSchedule("pollReadings");

      expect((await readLatestReading())?.flow).toMatchObject(STORED_POINT);
    },
  );

  it("abandons a hanging request at the deadline", async () => {
    server.hubeau.setOutage("hang");
    shortenNextTimeout();

    await server.runSchedule("pollReadings");

    expect(server.listLogEntries()).toContainEqual(
      expect.objectContaining({ event: "poll-finished", batchCount: 1, failedBatchCount: 1 }),
    );
  });

  it("tries a failing request three times", async () => {
    server.hubeau.setOutage("unavailable");
    const initialRequestCount = server.hubeau.getRequestCount();

    await server.runSchedule("pollReadings");

    expect(server.hubeau.getRequestCount() - initialRequestCount).toBe(3);
  });

  it("stores the other batches when one fails", async () => {
    await storeStations([{ code: stale }]);
    jest.spyOn(server.services.hubeau, "fetchOldestPage").mockRejectedValueOnce(new Error("Reset"));

    await server.runSchedule("pollReadings");

    expect(await readLatestReading(stale)).toHaveProperty("flow");
  });

  it("leaves no gap after an outage whose backlog exceeds one page", async () => {
    const points = range(0, 10 * minutesInDay).map((minute) => buildPoint(minute, 5));
    server.hubeau.setSeries(ain, "flow", points);
    server.hubeau.setSeries(ain, "height", points.slice(1));
    server.advanceClock(10 * millisecondsInDay);

    await server.runSchedule("pollReadings");
    await server.runSchedule("pollReadings");

    expect(await readStoredFlow()).toHaveLength(points.length);
  });

  it("resumes after an outage longer than Hub'Eau's month of history", async () => {
    const laterPoint = buildPoint(40 * minutesInDay, 7);
    server.hubeau.setSeries(ain, "flow", [laterPoint]);
    server.hubeau.setSeries(ain, "height", []);
    server.advanceClock(40 * millisecondsInDay);

    await server.runSchedule("pollReadings");

    expect((await readLatestReading())?.flow).toMatchObject(laterPoint);
  });
});

describe("the feed-frozen event", () => {
  it("is logged when successful responses stop advancing", async () => {
    server.hubeau.setOutage("frozen");
    server.advanceClock(2 * millisecondsInHour);

    await server.runSchedule("pollReadings");

    expect(listLoggedEvents()).toContain("feed-frozen");
  });

  it("is not logged while readings arrive", async () => {
    server.advanceClock(2 * millisecondsInHour);

    await server.runSchedule("pollReadings");

    expect(listLoggedEvents()).not.toContain("feed-frozen");
  });
});

describe("when the poll itself fails", () => {
  it("downloads a point again if its history write failed", async () => {
    jest.spyOn(WriteBatch.prototype, "commit").mockRejectedValueOnce(new Error("Unavailable"));
    await server.runSchedule("pollReadings");
    expect(await readStoredFlow()).toEqual([STORED_POINT]);

    await server.runSchedule("pollReadings");

    expect(await readStoredFlow()).toEqual([STORED_POINT, NEW_POINT]);
  });

  it("stores each point once after a poll that died before its snapshot", async () => {
    jest.spyOn(getFirestore(), "runTransaction").mockRejectedValueOnce(new Error("Terminated"));
    await expect(server.runSchedule("pollReadings")).rejects.toThrow("Terminated");

    await server.runSchedule("pollReadings");

    expect(await readStoredFlow()).toEqual([STORED_POINT, NEW_POINT]);
  });

  it("stores each point once when two polls overlap", async () => {
    await Promise.all([server.runSchedule("pollReadings"), server.runSchedule("pollReadings")]);

    expect(await readStoredFlow()).toEqual([STORED_POINT, NEW_POINT]);
  });
});
