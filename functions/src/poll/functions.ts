import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { pollReadings } from "@/functions/poll/pollReadings";
import { logPollSummary } from "@/functions/poll/pollSummary";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createPollFunctions(services: ServerServices): { pollReadings: ScheduleFunction } {
  return {
    pollReadings: onSchedule(
      { schedule: "*/10 * * * *", timeoutSeconds: 540, memory: "512MiB", maxInstances: 1 },
      async () => logPollSummary(await pollReadings(services)),
    ),
  };
}
