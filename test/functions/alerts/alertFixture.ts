import { millisecondsInMinute } from "date-fns/constants";

import type { TestUser } from "@/dev/seed/users";
import type { Quantity, SeriesUpdate } from "@/domain/readings/reading";
import { createAlertProcessor } from "@/functions/alerts/alertProcessor";
import { requireStation } from "@/functions/stations/catalogue";
import { buildSettings } from "@/test/support/alerts";
import { storeStations } from "@/test/support/stations";
import { startTestServer } from "@/test/support/testServer";

export const STATION_CODE = buildSettings().stationCode;

/** Starts a server with a premium user whose default rule has a baseline of 5 m³/s. */
export async function startAlertFixture() {
  const server = await startTestServer();
  await storeStations([{ code: STATION_CODE }]);
  const station = await requireStation(STATION_CODE);
  const user = await server.createUser("premium");

  /** Advances the clock by one poll interval and returns a reading taken then. */
  function createNextUpdate(value: number, quantity: Quantity = "flow"): SeriesUpdate {
    server.advanceClock(10 * millisecondsInMinute);
    return { station, quantity, points: [{ time: server.services.clock.getTime(), value }] };
  }

  async function runPoll(...updates: SeriesUpdate[]) {
    const processor = await createAlertProcessor(server.services);
    await processor.processUpdates(updates);
    await processor.deliverPendingAlerts();
  }

  await user.call("saveAlertRule", buildSettings());
  await runPoll(createNextUpdate(5));

  return {
    server,
    user,
    createNextUpdate,
    runPoll,
    pollFlow: (flow: number) => runPoll(createNextUpdate(flow)),
    listPushes: (recipient: TestUser = user) =>
      server.services.push.listPushes(recipient.pushToken),
    listEvents: async () => (await user.call("listAlertEvents", { cursor: null })).events,
  };
}
