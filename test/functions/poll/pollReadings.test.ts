import { millisecondsInMinute } from "date-fns/constants";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { pollReadings } from "@/functions/poll/pollReadings";
import { buildPoint, readLatestReading, readStoredFlow } from "@/test/support/feed";
import { storeStations } from "@/test/support/stations";
import { startTestServer, type TestServer } from "@/test/support/testServer";

const { ain, heightOnly, stale } = STATION_CODES;

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

it("loads the catalogue on a new deployment", async () => {
  await server.runSchedule("pollReadings");

  expect(await readLatestReading()).toHaveProperty("flow");
});

describe("with a catalogue", () => {
  beforeEach(() => storeStations([{ code: ain }, { code: heightOnly }, { code: stale }]));

  it("publishes the newest value with its change over one hour", async () => {
    server.hubeau.setSeries(ain, "flow", [buildPoint(-70, 5), buildPoint(-10, 5.25)]);

    await server.runSchedule("pollReadings");

    expect((await readLatestReading())?.flow).toEqual({
      ...buildPoint(-10, 5.25),
      hourChange: 0.25,
    });
  });

  it("computes the change from a point of an earlier poll", async () => {
    server.hubeau.setSeries(ain, "flow", [buildPoint(0, 5), buildPoint(30, 9), buildPoint(60, 4)]);
    server.advanceClock(30 * millisecondsInMinute);
    await server.runSchedule("pollReadings");

    server.advanceClock(30 * millisecondsInMinute);
    await server.runSchedule("pollReadings");

    expect((await readLatestReading())?.flow?.hourChange).toBe(-1);
  });

  it("stores zero and negative values", async () => {
    const points = [buildPoint(-20, 0), buildPoint(-10, -1.5)];
    server.hubeau.setSeries(ain, "flow", points);

    await server.runSchedule("pollReadings");

    expect(await readStoredFlow()).toEqual(points);
  });

  it("publishes only a height for a station without flow", async () => {
    await server.runSchedule("pollReadings");

    expect(await readLatestReading(heightOnly)).toEqual({ height: expect.any(Object) });
  });

  it("keeps following a station that publishes 5 h late", async () => {
    await server.runSchedule("pollReadings");

    server.advanceClock(30 * millisecondsInMinute);
    await server.runSchedule("pollReadings");

    expect((await readLatestReading(stale))?.flow?.time).toBe(buildPoint(-270, 0).time);
  });

  it("replaces the newest value when Hub'Eau corrects it", async () => {
    server.hubeau.setSeries(ain, "flow", [buildPoint(-10, 50)]);
    await server.runSchedule("pollReadings");

    server.hubeau.setSeries(ain, "flow", [buildPoint(-10, 5)]);
    await server.runSchedule("pollReadings");

    expect(await readStoredFlow()).toEqual([buildPoint(-10, 5)]);
  });

  it("finds no new point when it is repeated", async () => {
    await pollReadings(server.services);

    const summary = await pollReadings(server.services);

    expect(summary).toMatchObject({ newPointCount: 0, failedBatchCount: 0 });
  });
});
