import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { pollReadings } from "@/functions/poll/pollReadings";
import { logPollSummary } from "@/functions/poll/pollSummary";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createPollFunctions(services: ServerServices): { pollReadings: ScheduleFunction } {
  return {
    pollReadings: onSchedule(
      // A usual poll needs under 256 MiB, and one with a full backlog close to 512 MiB.
      { schedule: "*/10 * * * *", timeoutSeconds: 540, memory: "1GiB", maxInstances: 1 },
      async () => logPollSummary(await pollReadings(services)),
    ),
  };
}
