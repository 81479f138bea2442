import { millisecondsInDay, minutesInDay } from "date-fns/constants";
import { range } from "es-toolkit";

import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import { getBackfillRef } from "@/functions/readings/loadHistory";
import { buildPoint, shortenNextTimeout } from "@/test/support/feed";
import { storeSeries, storeStations } from "@/test/support/stations";
import { START_TIME, startTestServer, type TestServer } from "@/test/support/testServer";

const stationCode = STATION_CODES.ain;
const RECENT_POINT = buildPoint(-10, 5);
const OLD_POINT = buildPoint(-20 * minutesInDay, 80);

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await storeStations([{ code: stationCode }]);
  await storeSeries(stationCode, "flow", [RECENT_POINT]);
});

async function requestMonthOfFlow() {
  const user = await server.createUser("premium");
  return (await user.call("getStationHistory", { stationCode, range: "30d" })).flow;
}

it("serves the last 24 h without an account", async () => {
  const firstPoint = buildPoint(-minutesInDay, 4);
  await storeSeries(stationCode, "flow", [buildPoint(-minutesInDay - 1, 3), firstPoint]);

  const history = await server.callSignedOut("getStationHistory", { stationCode, range: "24h" });

  expect(history).toEqual({ flow: [firstPoint, RECENT_POINT], height: [] });
});

it.each([
  ["free", "7d"],
  ["free", "30d"],
  ["lapsed", "7d"],
] as const)("refuses a %s user the range %s", async (status, historyRange) => {
  const user = await server.createUser(status);

  const result = user.call("getStationHistory", { stationCode, range: historyRange });

  await expect(result).rejects.toMatchObject({ reason: "premium-required" });
});

it.each([
  [{ stationCode, range: "30d" }, "premium-required"],
  [{ stationCode, range: "1y" }, "invalid-input"],
  [{ stationCode: "V2712/days", range: "24h" }, "invalid-input"],
  [{ stationCode: "A000000001", range: "24h" }, "not-found"],
  [null, "invalid-input"],
])("rejects %j from a signed-out caller as %s", async (input, reason) => {
  await expect(server.callSignedOut("getStationHistory", input)).rejects.toMatchObject({ reason });
});

it("reduces a month to at most 600 points", async () => {
  const minutes = range(-30 * minutesInDay, 0, 30);
  const points = minutes.map((minute, index) => buildPoint(minute, index % 7));
  await storeSeries(stationCode, "flow", points);

  expect((await requestMonthOfFlow()).length).toBeLessThanOrEqual(600);
});

describe("for a range that predates polling", () => {
  beforeEach(() => getBackfillRef(stationCode).delete());

  it("downloads the whole 30 days", async () => {
    const [firstPoint] = await requestMonthOfFlow();

    expect(firstPoint?.time).toBe(START_TIME - 30 * millisecondsInDay);
  });

  it("sends one request to Hub'Eau however often it is called", async () => {
    server.hubeau.setSeries(stationCode, "height", []);

    await requestMonthOfFlow();
    await requestMonthOfFlow();

    expect(server.hubeau.getRequestCount()).toBe(1);
  });

  it("downloads what Hub'Eau allows in March, when a month is 28 days", async () => {
    const februaryPoint = { time: Date.parse("2027-02-16T00:00:00Z"), value: 9 };
    server.hubeau.setSeries(stationCode, "flow", [februaryPoint]);
    server.services.clock.setTime(Date.parse("2027-03-15T10:00:00Z"));

    expect(await requestMonthOfFlow()).toEqual([februaryPoint]);
  });

  it("serves the stored points while Hub'Eau hangs", async () => {
    server.hubeau.setOutage("hang");
    shortenNextTimeout();

    expect(await requestMonthOfFlow()).toEqual([RECENT_POINT]);
  });

  it.each(["html", "empty"] as const)("downloads the month after an %s response", async (kind) => {
    server.hubeau.setSeries(stationCode, "flow", [OLD_POINT]);
    server.hubeau.setSeries(stationCode, "height", []);
    server.hubeau.setOutage(kind);
    await requestMonthOfFlow();

    server.hubeau.setOutage(null);

    expect(await requestMonthOfFlow()).toEqual([OLD_POINT, RECENT_POINT]);
  });
});
