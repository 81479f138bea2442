import type { PresenceApi } from "@/domain/presence/api";
import { type Callables, createUserCallable } from "@/functions/api/callable";
import { listNearbyUsers } from "@/functions/presence/listNearbyUsers";
import { reportPresence } from "@/functions/presence/reportPresence";
import { setVisibility } from "@/functions/presence/setVisibility";
import type { ServerServices } from "@/functions/services/ServerServices";

export function createPresenceFunctions(services: ServerServices): Callables<PresenceApi> {
  return {
    setVisibility: createUserCallable(services, setVisibility),
    reportPresence: createUserCallable(services, reportPresence),
    listNearbyUsers: createUserCallable(services, listNearbyUsers),
  };
}
