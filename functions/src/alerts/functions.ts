import type { AlertsApi } from "@/domain/alerts/api";
import { getAlertPreviewHistory } from "@/functions/alerts/getAlertPreviewHistory";
import { listAlertEvents } from "@/functions/alerts/listAlertEvents";
import { listAlertRules, saveAlertRule } from "@/functions/alerts/ruleHandlers";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createAlertFunctions(services: ServerServices): Callables<AlertsApi> {
  return {
    listAlertRules: createUserCallable(services, listAlertRules),
    saveAlertRule: createUserCallable(services, saveAlertRule),
    listAlertEvents: createUserCallable(services, listAlertEvents),
    getAlertPreviewHistory: createUserCallable(services, getAlertPreviewHistory),
  };
}
