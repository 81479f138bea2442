import getPort from "get-port";

import { DEV_PORTS, LOOPBACK_HOST, type Ports } from "@/dev/backend/config";
import { SetupError } from "@/dev/backend/script";

export async function findFreePorts(): Promise<Ports> {
  const entries = await Promise.all(
    Object.keys(DEV_PORTS).map(async (name) => [name, await getPort({ host: LOOPBACK_HOST })]),
  );
  return Object.fromEntries(entries);
}

export async function checkPortsAreFree(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ host, port })) !== port) {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
  }
}
