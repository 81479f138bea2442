import type { SosApi } from "@/domain/sos/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import type { ServerServices } from "@/functions/services/ServerServices";
import { acknowledgeDistressAlert } from "@/functions/sos/acknowledgeDistressAlert";
import { cancelDistressAlert } from "@/functions/sos/cancelDistressAlert";
import {
  getDistressAlert,
  getSentDistressAlert,
  listReceivedDistressAlerts,
} from "@/functions/sos/readDistressAlerts";
import { sendDistressAlert } from "@/functions/sos/sendDistressAlert";

export function createSosFunctions(services: ServerServices): Callables<SosApi> {
  return {
    sendDistressAlert: createUserCallable(services, sendDistressAlert),
    getSentDistressAlert: createUserCallable(services, getSentDistressAlert),
    cancelDistressAlert: createUserCallable(services, cancelDistressAlert),
    listReceivedDistressAlerts: createUserCallable(services, listReceivedDistressAlerts),
    getDistressAlert: createUserCallable(services, getDistressAlert),
    acknowledgeDistressAlert: createUserCallable(services, acknowledgeDistressAlert),
  };
}
