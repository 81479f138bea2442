import { millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { readRecordedPoints } from "@/dev/hubeau/recordedFiles";
import { STATION_CODES } from "@/dev/hubeau/stationCodes";
import type { TestUser } from "@/dev/seed/users";
import { readHistory } from "@/functions/readings/historyStore";
import { buildSettings } from "@/test/support/alerts";
import { recordedDataDirectory } from "@/test/support/recordedData";
import { storeStations } from "@/test/support/stations";
import { startTestServer, type TestServer } from "@/test/support/testServer";

// On the night of 2023-08-11, a release took the Ain from 11.8 m³/s at 22:35 UTC to 92 m³/s.
const REPLAY_START_TIME = Date.parse("2023-08-11T22:00:00Z");
const stationCode = STATION_CODES.ain;
const recordedPoints = readRecordedPoints(recordedDataDirectory, `${stationCode}_Q`);

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  server.services.clock.setTime(REPLAY_START_TIME);
  server.hubeau.setSeries(stationCode, "flow", recordedPoints);
  await storeStations([{ code: stationCode }]);
  user = await server.createUser("premium");
  await user.call("saveAlertRule", buildSettings({ stationCode, direction: "rise" }));
});

async function pollUntil(endTime: number): Promise<void> {
  for (const time of range(REPLAY_START_TIME, endTime + 1, 10 * millisecondsInMinute)) {
    server.services.clock.setTime(time);
    await server.runSchedule("pollReadings");
  }
}

it("sends no push before the release", async () => {
  await pollUntil(Date.parse("2023-08-11T22:50:00Z"));

  expect(server.services.push.listPushes(user.pushToken)).toEqual([]);
});

it("sends a push at the first poll after the flow starts to rise", async () => {
  await pollUntil(Date.parse("2023-08-11T23:00:00Z"));

  expect(server.services.push.listPushes(user.pushToken)).toMatchObject([
    { target: { type: "station", stationCode }, body: expect.stringContaining("13.7") },
  ]);
});

it("stores every reading of the release, across midnight", async () => {
  const endTime = Date.parse("2023-08-12T02:10:00Z");

  await pollUntil(endTime);

  const { flow } = await readHistory(stationCode, REPLAY_START_TIME, endTime);
  expect(flow).toEqual(
    recordedPoints.filter(({ time }) => time >= REPLAY_START_TIME && time <= endTime),
  );
});
