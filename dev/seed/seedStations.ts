import type { DevContext } from "@/dev/backend/DevContext";
import { DOWNLOAD_TIMEOUT_MS } from "@/functions/hubeau/limits";
import { pollReadings } from "@/functions/poll/pollReadings";
import { discoverSeries } from "@/functions/stations/discoverSeries";

/** The first day of the national network takes three or four polls. */
const MAX_POLL_COUNT = 6;

/** Loads the catalogue and the last day of readings, as the first day of a deployment does. */
export async function seedStations({ services }: Pick<DevContext, "services">): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const { backlogBatchCount } = await pollReadings(services);
    if (backlogBatchCount === 0) break;
  }
  await discoverSeries(services, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS));
}
