import { groupBy } from "es-toolkit";

import { type AlertRule, getWatchedQuantity } from "@/domain/alerts/rule";
import { evaluateRules } from "@/functions/alerts/evaluateRules";
import { type Delivery, sendDeliveries } from "@/functions/alerts/sendDeliveries";
import { loadEnabledRules } from "@/functions/alerts/store";
import type { Series } from "@/functions/readings/series";
import type { ServerServices } from "@/functions/services/ServerServices";

export type AlertProcessor = {
  /** Evaluates the rules that watch `updates` and stores their events. Calls may overlap. */
  processUpdates(updates: Series[]): Promise<void>;
  /** Sends the pushes for those events, and the follow-ups that are due on any station. */
  deliverPendingAlerts(): Promise<void>;
};

/** Returns the processor of one poll, which reads the enabled rules once. */
export async function createAlertProcessor(services: ServerServices): Promise<AlertProcessor> {
  const rules = await loadEnabledRules();
  const rulesByStationCode = groupBy(rules, (rule) => rule.stationCode);
  const evaluatedRules = new Set<AlertRule>();
  const deliveryBatches: Delivery[][] = [];

  return {
    async processUpdates(updates) {
      const jobs = updates.flatMap(({ stationCode, quantity, points }) =>
        (rulesByStationCode[stationCode] ?? [])
          .filter((rule) => getWatchedQuantity(rule) === quantity)
          .map((rule) => ({ rule, points })),
      );
      deliveryBatches.push(await evaluateRules(jobs, services.clock.getTime()));
      for (const { rule } of jobs) evaluatedRules.add(rule);
    },

    async deliverPendingAlerts() {
      const jobs = rules
        .filter((rule) => rule.pendingAlert && !evaluatedRules.has(rule))
        .map((rule) => ({ rule, points: [] }));
      deliveryBatches.push(await evaluateRules(jobs, services.clock.getTime()));
      await sendDeliveries(services, deliveryBatches.flat());
    },
  };
}
