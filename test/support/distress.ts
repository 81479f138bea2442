import { randomUUID } from "node:crypto";

import { createVisibleUser, offsetPosition } from "@/dev/seed/nearbyUsers";
import type { DistressRequest } from "@/domain/sos/distressAlert";
import { startTestServer, type TestServer } from "@/test/support/testServer";

export const SENDER_POSITION = { lat: 46.04812, lon: 5.33905, accuracyMetres: 8 };

export function buildDistressRequest(overrides: Partial<DistressRequest> = {}): DistressRequest {
  return { id: randomUUID(), position: SENDER_POSITION, message: "", ...overrides };
}

/** Creates a visible user `distanceMetres` east of `SENDER_POSITION`. */
export function createNearbyUser(server: TestServer, distanceMetres = 2_000) {
  return createVisibleUser(server.services, offsetPosition(SENDER_POSITION, distanceMetres, 90));
}

/** Starts a server with a premium sender and a visible user 2 km away. */
export async function startWithNearbyUser() {
  const server = await startTestServer();
  const [sender, recipient] = await Promise.all([
    server.createUser("premium"),
    createNearbyUser(server),
  ]);
  return { server, sender, recipient };
}

/** Starts a server on which `sender` has just sent `alert` to `recipient`. */
export async function startWithActiveAlert() {
  const { server, sender, recipient } = await startWithNearbyUser();
  const request = buildDistressRequest({ message: "Stuck on the gravel bar" });
  const { id } = await sender.call("sendDistressAlert", request);
  return { server, sender, recipient, id };
}
