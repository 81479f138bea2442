import { setTimeout as delay } from "node:timers/promises";

import type { Page, Request } from "playwright-core";

import { DEV_PORTS, LOOPBACK_HOST, type Ports } from "@/dev/backend/config";
import type { Driver } from "@/dev/screenshots/Scenario";

const IDLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 30_000;

type Network = Pick<Driver, "failFunction" | "setOffline" | "stallFunction"> & {
  waitUntilIdle(): Promise<void>;
};

/** Sends the page's requests for the ports of `npm run dev` to `ports`, and aborts remote ones. */
export async function interceptNetwork(page: Page, ports: Ports): Promise<Network> {
  const portMap = new Map(
    (["auth", "control", "functions"] as const).map((name) => [DEV_PORTS[name], ports[name]]),
  );
  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;

  function removeRequest(request: Request): void {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  }

  page.on("requestfinished", removeRequest).on("requestfailed", removeRequest);
  await page.route(/^https?:/, (route, request) => {
    const url = new URL(request.url());
    if (url.hostname !== LOOPBACK_HOST) return route.abort();
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
    url.port = String(portMap.get(Number(url.port)) ?? url.port);
    return route.continue({ url: url.href });
  });

  return {
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    async failFunction(name, reason = "internal") {
      const error = { status: "INTERNAL", message: "Injected failure", details: { reason } };
      await page.route(`**/${name}`, (route) => route.fulfill({ status: 500, json: { error } }));
    },
    async stallFunction(name) {
      await page.route(`**/${name}`, () => undefined);
    },
    async waitUntilIdle() {
      lastActivityTime = Date.now();
      while (pendingRequests.size > 0 || Date.now() - lastActivityTime < IDLE_DURATION_MS) {
        if (Date.now() - lastActivityTime > IDLE_TIMEOUT_MS) {
          throw new Error(`Requests still pending after ${IDLE_TIMEOUT_MS} ms`);
        }
        await delay(50);
      }
    },
  };
}
