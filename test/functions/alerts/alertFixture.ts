import { millisecondsInMinute } from "date-fns/constants";

import type { TestUser } from "@/dev/seed/users";
import type { Quantity } from "@/domain/readings/reading";
import { createAlertProcessor } from "@/functions/alerts/alertProcessor";
import type { Series } from "@/functions/readings/series";
import { buildSettings } from "@/test/support/alerts";
import { storeStations } from "@/test/support/stations";
import { startTestServer } from "@/test/support/testServer";

export const STATION_CODE = buildSettings().stationCode;

/** Starts a server with a premium user whose default rule has a baseline of 5 m³/s. */
export async function startAlertFixture() {
  const server = await startTestServer();
  await storeStations([{ code: STATION_CODE }]);
  const user = await server.createUser("premium");

  /** Advances the clock by one poll interval and returns a reading taken then. */
  function createNextUpdate(value: number, quantity: Quantity = "flow"): Series {
    server.advanceClock(10 * millisecondsInMinute);
    const time = server.services.clock.getTime();
    return { stationCode: STATION_CODE, quantity, points: [{ time, value }] };
  }

  async function runPoll(...updates: Series[]) {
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
